import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { Notice } from '../../components/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { toApiError, type ApiError } from '../../services/api/apiError';
import type { OrderDetail } from '../../services/api/generatedApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { useAppDispatch } from '../../store/hooks';
import { submitPayment } from '../../store/orderThunks';
import { formatPrice } from '../../translations/format';
import { AddressRow } from '../orders/DetailRow';
import { OrderItem } from '../orders/OrderItem';
import { OrderNotice } from '../orders/OrderNotice';
import { PriceSummary } from '../orders/PriceSummary';
import { CardFields } from './CardFields';
import { toCardInput, type CardValues } from './cardForm';
import type { CheckoutStep } from './CheckoutHeader';
import { DeliveryEstimate } from './DeliveryEstimate';
import { PaymentsUnavailableNotice } from './PaymentsUnavailableNotice';

/** After these errors the card may or may not have been charged. */
const UNCONFIRMED_CODES = ['unreachable', 'unavailable', 'internal_error'];

interface PaymentStepProps {
  order: OrderDetail;
  form: UseFormReturn<CardValues>;
  paymentsAvailable: boolean;
  onEdit: (step: CheckoutStep) => void;
}

export function PaymentStep({ order, form, paymentsAvailable, onEdit }: PaymentStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const services = useDeviceServices();
  const requireSignIn = useRequireSignIn();
  const [wasDeclined, setWasDeclined] = useState(false);
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, async values => {
    setWasDeclined(false);
    try {
      await dispatch(
        submitPayment(order.id, { card: toCardInput(values), expectedTotal: order.total }),
      );
    } catch (error) {
      services.playHaptic('warning');
      if (toApiError(error).code !== 'card_declined') {
        throw error;
      }
      setWasDeclined(true);
      form.setError('number', { message: t('checkout.payment.declinedField') });
    }
  });

  const isConfirming = order.paymentPending && !isSubmitting && !wasDeclined;
  const isRetry = wasDeclined || order.status === 'payment_failed';
  const total = formatPrice(order.total, order.currency);
  const renderEditButton = (step: CheckoutStep, label: string) => (
    <Button
      variant="link"
      size="small"
      label={t('checkout.payment.edit')}
      aria-label={label}
      disabled={isSubmitting || isConfirming}
      onPress={() => onEdit(step)}
    />
  );

  const footer = isConfirming ? (
    <Button
      variant="outline"
      label={t('checkout.payment.viewOrder')}
      onPress={() => navigation.dispatch(StackActions.popTo('OrderDetail', { orderId: order.id }))}
    />
  ) : (
    <>
      {formError && <PaymentError error={formError} />}
      <Button
        icon={Lock}
        label={t(isRetry ? 'checkout.payment.payAgain' : 'checkout.payment.pay', { total })}
        loading={isSubmitting}
        disabled={!paymentsAvailable}
        testID="checkout-button-pay"
        onPress={() => requireSignIn(submitForm)}
      />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <OrderItem
        order={order}
        trailing={renderEditButton('size', t('checkout.payment.editItem'))}
      />
      {wasDeclined && (
        <Notice
          tone="error"
          title={t('checkout.payment.declinedTitle')}
          message={t('orders.notice.failedMessage')}
        />
      )}
      {!wasDeclined && !isSubmitting && <OrderNotice order={order} />}
      {!paymentsAvailable && <PaymentsUnavailableNotice />}
      {paymentsAvailable && !isConfirming && <CardFields form={form} readOnly={isSubmitting} />}
      <AddressRow
        order={order}
        trailing={renderEditButton('address', t('checkout.payment.editAddress'))}
      />
      <DeliveryEstimate quote={order} />
      <PriceSummary quote={order} countryName={order.countryName} />
    </FormLayout>
  );
}

function PaymentError({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  return UNCONFIRMED_CODES.includes(error.code) ? (
    <Notice
      tone="warning"
      title={t('checkout.payment.unconfirmedTitle')}
      message={t('checkout.payment.unconfirmedMessage')}
    />
  ) : (
    <Notice tone="error" title={error.message} />
  );
}
