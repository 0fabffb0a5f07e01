import { useFocusEffect, useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import type { Account, DesignSummary } from '../../services/api/generatedApi';
import { socialApi } from '../../services/api/socialApi';
import { spacing } from '../../theme/tokens';
import { DesignGrid } from '../feed/DesignGrid';
import { StaleBanner } from '../feed/StaleBanner';
import { StartDesigningPrompt } from '../feed/StartDesigningPrompt';
import { CountTabs } from './CountTabs';
import { ProfileSummary } from './ProfileSummary';

export function OwnProfile({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visibility, setVisibility] = useState<DesignSummary['visibility']>('public');
  const { currentData: profile, refetch } = socialApi.endpoints.getProfile.useQuery({
    userId: account.id,
  });
  const designsQuery = socialApi.endpoints.getDesignPages.useInfiniteQuery(
    { ownerId: account.id, visibility },
    { refetchOnMountOrArgChange: true },
  );
  const listRef = useRef<FlashListRef<DesignSummary>>(null);
  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const publicCount = profile?.publicDesignCount;
  const privateCount = profile?.privateDesignCount;
  const designCount = profile && profile.publicDesignCount + (privateCount ?? 0);
  const emptyKey = designCount ? visibility : 'all';
  return (
    <>
      {designsQuery.currentData && <StaleBanner message={t('feed.stale')} query={designsQuery} />}
      <DesignGrid
        ref={listRef}
        query={designsQuery}
        caption="date"
        onRefresh={refetch}
        header={
          <>
            <ProfileSummary
              user={profile ?? { ...account, following: false }}
              designCount={designCount}
              action={
                <Button
                  size="small"
                  variant="tonal"
                  label={t('profile.menu.editProfile')}
                  testID="profile-button-edit"
                  onPress={() => navigation.navigate('EditProfile')}
                />
              }
            />
            <CountTabs
              value={visibility}
              onChange={setVisibility}
              tabs={[
                {
                  value: 'public',
                  label: t('profile.tabs.public'),
                  icon: Globe,
                  count: publicCount,
                },
                {
                  value: 'private',
                  label: t('profile.tabs.private'),
                  icon: Lock,
                  count: privateCount,
                },
              ]}
              style={styles.tabs}
            />
          </>
        }
        emptyState={
          <StartDesigningPrompt
            title={t(`profile.empty.${emptyKey}.title`)}
            message={t(`profile.empty.${emptyKey}.message`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: spacing.sm, marginBottom: spacing.md },
});
