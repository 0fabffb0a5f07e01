import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Footer } from '../../components/Footer';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import type { OrderSummary } from '../../services/api/generatedApi';
import { orderApi } from '../../services/api/orderApi';
import { useAppDispatch } from '../../store/hooks';
import { cacheOrder } from '../../store/orderThunks';
import { formatPrice } from '../../translations/format';
import { spacing } from '../../theme/tokens';
import { isPayable, isUnpaid } from './orderStatus';

export function OrderActions({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { showToast, showError } = useToast();
  const [dialog, setDialog] = useState<'cancel' | 'hide' | null>(null);
  const [sendCancel, cancelRequest] = orderApi.endpoints.cancelOrder.useMutation();
  const [sendHide, hideRequest] = orderApi.endpoints.hideOrder.useMutation();
  const { id: orderId, designId, status, size, quantity, shippingAddress } = order;
  const closeDialog = () => setDialog(null);

  async function cancelOrder(): Promise<void> {
    dispatch(cacheOrder(await sendCancel({ orderId }).unwrap()));
  }

  async function hideOrder(): Promise<void> {
    await sendHide({ orderId }).unwrap();
    showToast(t('orders.actions.hidden'));
    navigation.goBack();
  }

  function resumePayment(): void {
    navigation.navigate('Checkout', { designId, orderId });
  }

  function repeatOrder(): void {
    navigation.navigate('Checkout', { designId, choices: { size, quantity, shippingAddress } });
  }

  function getCancelMessage(): string {
    if (order.paymentRef) {
      return t('orders.cancel.paidMessage', { total: formatPrice(order.total, order.currency) });
    }
    return t(
      order.paymentPending ? 'orders.cancel.confirmingMessage' : 'orders.cancel.unpaidMessage',
    );
  }

  return (
    <Footer>
      <View style={styles.buttons}>
        {(status === 'pending_payment' || status === 'paid') && (
          <Button
            variant={status === 'paid' ? 'text' : 'outline'}
            label={t('orders.actions.cancel')}
            testID="order-button-cancel"
            onPress={() => requireSignIn(() => setDialog('cancel'))}
            style={styles.button}
          />
        )}
        {status === 'payment_failed' && (
          <Button
            variant="outline"
            label={t('orders.actions.hide')}
            onPress={() => requireSignIn(() => setDialog('hide'))}
            style={styles.button}
          />
        )}
        {isPayable(order) && (
          <Button
            label={t(status === 'payment_failed' ? 'common.tryAgain' : 'orders.actions.pay')}
            onPress={() => requireSignIn(resumePayment)}
            style={styles.button}
          />
        )}
        {!isUnpaid(order) && (
          <Button
            variant={status === 'delivered' || status === 'cancelled' ? 'filled' : 'tonal'}
            label={t('orders.actions.orderAgain')}
            onPress={() => requireSignIn(repeatOrder)}
            style={styles.button}
          />
        )}
      </View>
      <ConfirmDialog
        destructive
        visible={dialog === 'cancel'}
        title={t('orders.cancel.title')}
        message={getCancelMessage()}
        confirmLabel={t('orders.actions.cancel')}
        cancelLabel={t('orders.cancel.keep')}
        loading={cancelRequest.isLoading}
        onConfirm={() => cancelOrder().catch(showError).finally(closeDialog)}
        onClose={closeDialog}
      />
      <ConfirmDialog
        visible={dialog === 'hide'}
        title={t('orders.hide.title')}
        message={t('orders.hide.message')}
        confirmLabel={t('orders.actions.hide')}
        cancelLabel={t('orders.cancel.keep')}
        loading={hideRequest.isLoading}
        onConfirm={() => hideOrder().catch(showError).finally(closeDialog)}
        onClose={closeDialog}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  // Yoga resolves a button's `minWidth` against this row's parent, so the row has no padding.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
