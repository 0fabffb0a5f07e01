import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { GuestPrompt } from '../../components/GuestPrompt';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInAccount } from '../../store/sessionSlice';
import { useSignOut } from '../settings/useSignOut';
import { OwnProfile } from './OwnProfile';

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAppSelector(selectSignedInAccount);
  const signOut = useSignOut();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const settingsAction = {
    label: t('profile.menu.settings'),
    icon: Settings,
    testID: 'profile-button-settings',
    onPress: () => navigation.navigate('Settings'),
  };

  if (!account) {
    return (
      <Screen>
        <TabHeader title={t('common.tabs.Profile')} trailing={<IconButton {...settingsAction} />} />
        <GuestPrompt
          icon={UserRound}
          title={t('profile.guest.title')}
          message={t('profile.guest.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen testID="profile-screen-own">
      <TabHeader
        title={account.displayName}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('moderation.menu.open')}
            testID="profile-button-menu"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <OwnProfile key={account.id} account={account} />
      <ActionSheet
        visible={isMenuOpen}
        title={t('profile.menu.title')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('profile.menu.editProfile'),
            icon: UserRoundPen,
            onPress: () => navigation.navigate('EditProfile'),
          },
          settingsAction,
          { label: t('profile.menu.signOut'), icon: LogOut, onPress: signOut },
        ]}
      />
    </Screen>
  );
}
