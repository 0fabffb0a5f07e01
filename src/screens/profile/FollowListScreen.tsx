import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useIsOwnAccount } from '../../hooks/useIsOwnAccount';
import type { ScreenProps } from '../../navigation/types';
import { socialApi } from '../../services/api/socialApi';
import { spacing } from '../../theme/tokens';
import { CountTabs } from './CountTabs';
import { FollowButton } from './FollowButton';
import { UserList } from './UserList';

export function FollowListScreen({ route, navigation }: ScreenProps<'FollowList'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const [kind, setKind] = useState(route.params.kind);
  const isOwnAccount = useIsOwnAccount(userId);
  const { currentData: profile } = socialApi.endpoints.getProfile.useQuery({ userId });
  const query = socialApi.endpoints.getFollowPages.useInfiniteQuery(
    { userId, kind },
    { refetchOnMountOrArgChange: true },
  );
  const emptyAction = {
    label: t(`profile.${kind}.emptyAction`),
    onPress: () => navigation.popTo('Tabs', { screen: kind === 'followers' ? 'Create' : 'Feed' }),
  };
  return (
    <Screen>
      <Header title={profile?.displayName} />
      <CountTabs
        value={kind}
        onChange={setKind}
        tabs={[
          {
            value: 'followers',
            label: t('profile.followers.title'),
            count: profile?.followerCount,
          },
          {
            value: 'following',
            label: t('profile.following.title'),
            count: profile?.followingCount,
          },
        ]}
        style={styles.tabs}
      />
      <UserList
        key={kind}
        query={query}
        ActionButton={FollowButton}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t(`profile.${kind}.emptyTitle`)}
            message={t(`profile.${kind}.${isOwnAccount ? 'ownEmptyMessage' : 'emptyMessage'}`)}
            action={isOwnAccount ? emptyAction : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
