import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { orderApi } from '../../services/api/orderApi';
import { colors, spacing } from '../../theme/tokens';
import { OrderRow } from './OrderRow';
import { OrderListSkeleton } from './OrderSkeletons';
import { StaleOrdersBanner } from './StaleOrdersBanner';

export function OrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    orderApi.endpoints.getOrderPages.useInfiniteQuery(undefined, { refetchOnFocus: true });
  const orders = data?.pages.flatMap(page => page.items);

  async function refreshOrders(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  if (!orders?.length) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {error && <ErrorState error={error} retrying={isFetching} onRetry={() => refetch()} />}
        {!error && !orders && <OrderListSkeleton />}
        {!error && orders && (
          <EmptyState
            icon={Package}
            title={t('orders.empty.title')}
            message={t('orders.empty.message')}
            action={{
              label: t('orders.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
            }}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <StaleOrdersBanner error={error} onRetry={refreshOrders} />
      <FlashList
        data={orders}
        keyExtractor={order => order.id}
        renderItem={({ item }) => <OrderRow order={item} />}
        ItemSeparatorComponent={RowSeparator}
        ListFooterComponent={
          isFetchingNextPage ? (
            <ActivityIndicator
              aria-label={t('orders.loading')}
              color={colors.text}
              style={styles.separator}
            />
          ) : null
        }
        // Otherwise a new order is inserted above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshOrders}
        onEndReached={() => hasNextPage && fetchNextPage()}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function RowSeparator() {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  separator: { paddingVertical: spacing.md },
});
