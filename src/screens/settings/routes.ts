import type { RouteTable } from '../../navigation/routeTable';

export type SettingsParamList = {
  Settings: undefined;
  EditProfile: undefined;
  Legal: { document: 'terms' | 'privacy' };
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {};
