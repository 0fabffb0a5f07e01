import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/types';
import type { OrderDetail } from '../../services/api/generatedApi';
import { colors, spacing } from '../../theme/tokens';
import { formatDay } from '../../translations/format';
import { PhotoCredits } from '../design/PhotoCredits';
import { AddressRow } from './DetailRow';
import { OrderActions } from './OrderActions';
import { OrderItem } from './OrderItem';
import { OrderNotice } from './OrderNotice';
import { OrderDetailSkeleton } from './OrderSkeletons';
import { getDisplayStatus, getStatusTime } from './orderStatus';
import { OrderTimeline } from './OrderTimeline';
import { PriceSummary } from './PriceSummary';
import { StaleOrdersBanner } from './StaleOrdersBanner';
import { StatusBadge } from './StatusBadge';
import { TrackingCard } from './TrackingCard';
import { useOrder } from './useOrder';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { currentData: order, error, isFetching, refetch } = useOrder(route.params.orderId);
  if (!order) {
    return (
      <Screen>
        <Header title={t('checkout.title')} />
        <ScrollView contentContainerStyle={styles.placeholder}>
          {error ? (
            <ErrorState error={error} retrying={isFetching} onRetry={refetch} />
          ) : (
            <OrderDetailSkeleton />
          )}
        </ScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('orders.number', { number: order.number })} />
      <StaleOrdersBanner error={error} onRetry={refetch} />
      <ScrollView key={order.id} contentContainerStyle={styles.content}>
        <OrderItem
          order={order}
          trailing={<StatusBadge order={order} testID="order-badge-status" />}
        />
        <Divider />
        <OrderNotice order={order} />
        <OrderProgress order={order} />
        {order.trackingNumber ? <TrackingCard trackingNumber={order.trackingNumber} /> : null}
        <AddressRow order={order} />
        <PriceSummary quote={order} countryName={order.countryName} />
        <PhotoCredits credits={order.designSnapshot.photoCredits} />
      </ScrollView>
      <OrderActions order={order} />
    </Screen>
  );
}

function OrderProgress({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const paidAt = getStatusTime(order, 'paid');
  const isFinished = order.status === 'delivered' || order.status === 'cancelled';
  const headline = t(`orders.headline.${getDisplayStatus(order)}`, { count: order.quantity });
  useAnnouncement(headline);
  return (
    <View style={styles.progress}>
      <Text role="heading" variant="heading">
        {headline}
      </Text>
      {paidAt && !isFinished ? (
        <Text variant="small" color={colors.hint}>
          {t('orders.expectedDelivery', {
            earliest: formatDay(addDays(paidAt, order.minDeliveryDays)),
            latest: formatDay(addDays(paidAt, order.maxDeliveryDays)),
          })}
        </Text>
      ) : null}
      <OrderTimeline order={order} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  progress: { gap: spacing.xs, marginBottom: -spacing.xs },
});
