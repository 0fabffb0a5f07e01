import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import type { TabParamList } from '../../navigation/types';
import type { DesignSummary } from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { DesignGrid } from './DesignGrid';
import { StaleBanner } from './StaleBanner';
import { StartDesigningPrompt } from './StartDesigningPrompt';
import { useFeedQuery } from './useFeedQuery';

export function FeedScreen({ navigation }: BottomTabScreenProps<TabParamList, 'Feed'>) {
  const { t } = useTranslation();
  const query = useFeedQuery();
  const { isUninitialized, refetch } = query;
  const listRef = useRef<FlashListRef<DesignSummary>>(null);
  useScrollToTop(listRef);
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused() && !isUninitialized) {
          void refetch({ refetchCachedPages: false });
        }
      }),
    [navigation, isUninitialized, refetch],
  );

  return (
    <Screen testID="feed-screen">
      <View style={styles.header}>
        <Logo height={32} />
      </View>
      {query.currentData && <StaleBanner message={t('feed.stale')} query={query} />}
      <DesignGrid
        ref={listRef}
        query={query}
        caption="author"
        emptyState={
          <StartDesigningPrompt title={t('feed.empty.title')} message={t('feed.empty.message')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
