import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { orderApi } from '../../services/api/orderApi';
import { spacing } from '../../theme/tokens';
import { OrderRow } from './OrderRow';
import { OrderListSkeleton } from './OrderSkeletons';
import { StaleOrdersBanner } from './StaleOrdersBanner';

export function OrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = orderApi.endpoints.getOrderPages.useInfiniteQuery(undefined, {
    refetchOnFocus: true,
  });
  const emptyState = (
    <EmptyState
      icon={Package}
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
      action={{
        label: t('orders.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
      }}
    />
  );
  return (
    <>
      {query.currentData && <StaleOrdersBanner error={query.error} onRetry={query.refetch} />}
      <PagedList
        query={query}
        skeleton={<OrderListSkeleton />}
        emptyState={emptyState}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {index > 0 && <Divider />}
            <OrderRow order={item} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
