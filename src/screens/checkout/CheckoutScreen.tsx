import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { toApiError } from '../../services/api/apiError';
import { orderApi } from '../../services/api/orderApi';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useOrder } from '../orders/useOrder';
import { CheckoutFlow } from './CheckoutFlow';
import { CheckoutHeader } from './CheckoutHeader';

const UNAVAILABLE_CODES = ['design_not_found', 'product_unavailable'];

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const { designId, orderId, choices } = route.params;
  // A refetch in the background could replace the design after the buyer has looked at it.
  const checkoutQuery = orderApi.endpoints.getCheckout.useQuery(
    { designId, orderId },
    { refetchOnReconnect: false },
  );
  const orderQuery = useOrder(orderId);

  if (checkoutQuery.currentData && (!orderId || orderQuery.currentData)) {
    return (
      <CheckoutFlow
        checkout={checkoutQuery.currentData}
        resumedOrderId={orderId}
        initialChoices={orderQuery.currentData ?? choices}
        refreshCheckout={() => checkoutQuery.refetch().unwrap()}
      />
    );
  }

  const failedQuery = [checkoutQuery, orderQuery].find(query => query.error);
  if (!failedQuery) {
    return (
      <Screen>
        <CheckoutHeader step={orderId ? 'payment' : 'size'} />
        <View
          accessible
          role="progressbar"
          aria-label={t('checkout.loading')}
          style={styles.skeleton}
        >
          <View style={styles.tiles}>
            <Skeleton style={styles.tile} />
            <Skeleton style={styles.tile} />
          </View>
          <Skeleton style={styles.title} />
          <Skeleton style={styles.chips} />
        </View>
      </Screen>
    );
  }

  const error = toApiError(failedQuery.error);
  return (
    <Screen>
      <Header title={t('checkout.title')} />
      <ScrollView contentContainerStyle={styles.message}>
        {UNAVAILABLE_CODES.includes(error.code) ? (
          <EmptyState
            icon={Shirt}
            title={t('checkout.unavailable.title')}
            message={error.message}
            action={{ label: t('checkout.unavailable.action'), onPress: () => navigation.goBack() }}
          />
        ) : (
          <ErrorState
            error={error}
            retrying={failedQuery.isFetching}
            onRetry={failedQuery.refetch}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, aspectRatio: 3 / 4 },
  title: { width: '60%', height: 48 },
  chips: { height: sizes.chip, borderRadius: radii.full },
  message: { flexGrow: 1 },
});
