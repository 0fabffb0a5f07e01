import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation/types';
import { toApiError } from '../../services/api/apiError';
import { socialApi } from '../../services/api/socialApi';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInAccount } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';
import { DesignGridSkeleton } from '../feed/DesignGrid';
import { LoadingRegion } from '../feed/LoadingRegion';
import { SafetyMenu } from '../moderation/SafetyMenu';
import { UnblockButton } from '../moderation/UnblockButton';
import { OwnProfile } from './OwnProfile';
import { ProfileSummarySkeleton } from './ProfileSummary';
import { PublicProfile } from './PublicProfile';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>) {
  const account = useAppSelector(selectSignedInAccount);
  const paddingBottom = useBottomPadding();
  if (account?.id !== route.params.userId) {
    return <OtherUserScreen userId={route.params.userId} />;
  }
  return (
    <Screen style={{ paddingBottom }}>
      <Header title={account.displayName} />
      <OwnProfile account={account} />
    </Screen>
  );
}

function OtherUserScreen({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { currentData, error, isFetching, refetch } = socialApi.endpoints.getProfile.useQuery(
    { userId },
    { refetchOnMountOrArgChange: true },
  );
  const isUnavailable = toApiError(error).status === 404;
  const profile = isUnavailable ? undefined : currentData;

  function renderPlaceholder() {
    if (profile?.blocked) {
      return (
        <EmptyState
          icon={Ban}
          title={t('profile.blocked.title', { name: profile.displayName })}
          message={t('profile.blocked.message')}
        >
          <UnblockButton user={profile} />
        </EmptyState>
      );
    }
    if (isUnavailable) {
      return (
        <EmptyState
          icon={UserRoundX}
          title={t('profile.unavailable.title')}
          message={t('profile.unavailable.message')}
        />
      );
    }
    return error ? (
      <ErrorState error={error} retrying={isFetching} onRetry={refetch} />
    ) : (
      <LoadingRegion style={styles.skeletons}>
        <ProfileSummarySkeleton />
        <DesignGridSkeleton />
      </LoadingRegion>
    );
  }

  return (
    <Screen testID="profile-screen-user">
      <Header
        title={profile?.displayName}
        trailing={
          profile && (
            <IconButton
              icon={Ellipsis}
              label={t('moderation.menu.open')}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {profile && !profile.blocked ? (
        <PublicProfile profile={profile} onRefresh={refetch} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
      )}
      {profile && (
        <SafetyMenu visible={isMenuOpen} user={profile} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  skeletons: { gap: spacing.xl, paddingHorizontal: spacing.lg },
});
