import type { RouteTable } from '../../navigation/routeTable';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { LegalScreen } from './LegalScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  EditProfile: undefined;
  Legal: { document: 'terms' | 'privacy' };
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { component: SettingsScreen },
  EditProfile: { component: EditProfileScreen },
  Legal: { component: LegalScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
