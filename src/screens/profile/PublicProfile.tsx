import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Profile } from '../../services/api/generatedApi';
import { socialApi } from '../../services/api/socialApi';
import { spacing } from '../../theme/tokens';
import { DesignGrid } from '../feed/DesignGrid';
import { StaleBanner } from '../feed/StaleBanner';
import { FollowButton } from './FollowButton';
import { ProfileSummary } from './ProfileSummary';

interface PublicProfileProps {
  profile: Profile;
  onRefresh: () => unknown;
}

export function PublicProfile({ profile, onRefresh }: PublicProfileProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const query = socialApi.endpoints.getDesignPages.useInfiniteQuery(
    { ownerId: profile.id, visibility: 'public' },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <>
      {query.currentData && <StaleBanner message={t('feed.stale')} query={query} />}
      <DesignGrid
        query={query}
        caption="date"
        onRefresh={onRefresh}
        header={
          <View style={styles.header}>
            <ProfileSummary
              user={profile}
              designCount={profile.publicDesignCount}
              action={<FollowButton user={profile} />}
            />
            <Divider />
          </View>
        }
        emptyState={
          <EmptyState
            icon={Shirt}
            title={t('profile.empty.other.title')}
            message={t('profile.empty.other.message', { name: profile.displayName })}
          />
        }
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
