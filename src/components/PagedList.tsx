import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { listUniqueItems, type Pages } from '../services/api/pageItems';
import { colors, spacing } from '../theme/tokens';
import { Button } from './Button';
import { ErrorState } from './ErrorState';

/** The part of an infinite query's result that a list uses. */
export interface PagedQuery<Item> {
  currentData?: Pages<Item>;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isUninitialized: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages: boolean }) => unknown;
}

export interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'numColumns' | 'contentContainerStyle'
> {
  query: PagedQuery<Item>;
  header?: ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Reloads the header's data on pull to refresh. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

/** Keeping the first visible item in position would hide new items above it. */
const CONTENT_POSITION_OPTIONS = { disabled: true };
/** By default, every extra item that a fast fling mounts stays mounted. */
const MAX_RECYCLED_ITEM_COUNT = 8;

/** An endless list with pull to refresh and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  skeleton,
  emptyState,
  onRefresh,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>) {
  const { currentData, error, isError, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => listUniqueItems(currentData), [currentData]);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The end can be reached during a refetch, when a request for the next page would be dropped.
  const [pageCountAtEnd, setPageCountAtEnd] = useState<number>();
  const pageCount = currentData?.pages.length;
  const needsNextPage = pageCountAtEnd === pageCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  async function refreshList(): Promise<void> {
    if (!query.isUninitialized) {
      setIsRefreshing(true);
      await Promise.all([refetch({ refetchCachedPages: false }), onRefresh?.()]);
      setIsRefreshing(false);
    }
  }

  const placeholder = error ? (
    <ErrorState error={error} retrying={isFetching} onRetry={() => refetch()} />
  ) : (
    skeleton
  );
  return (
    <FlashList
      {...props}
      data={items}
      keyExtractor={getItemId}
      ListHeaderComponent={header}
      ListEmptyComponent={currentData ? emptyState : placeholder}
      ListFooterComponent={
        hasNextPage ? <NextPageFooter hasFailed={isError} onRetry={fetchNextPage} /> : null
      }
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={() => setPageCountAtEnd(pageCount)}
      onEndReachedThreshold={1.5}
      maxItemsInRecyclePool={MAX_RECYCLED_ITEM_COUNT}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function NextPageFooter({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {hasFailed ? (
        <Button size="small" variant="tonal" label={t('feed.loadMore')} onPress={() => onRetry()} />
      ) : (
        <ActivityIndicator accessible accessibilityLabel={t('feed.loading')} color={colors.hint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { minHeight: 68, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
});
