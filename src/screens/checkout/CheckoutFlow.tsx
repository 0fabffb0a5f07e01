import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { useToast } from '../../hooks/useToast';
import { toApiError } from '../../services/api/apiError';
import type { Checkout, ShippingAddress } from '../../services/api/generatedApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { isUnpaid } from '../orders/orderStatus';
import { AddressStep } from './AddressStep';
import { useCardForm } from './cardForm';
import { CHECKOUT_STEPS, CheckoutHeader, type CheckoutStep } from './CheckoutHeader';
import { PaymentStep } from './PaymentStep';
import type { OrderChoices } from './routes';
import { SizeStep } from './SizeStep';
import { useAddressForm } from './useAddressForm';
import { useDraftOrder } from './useDraftOrder';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface CheckoutFlowProps {
  checkout: Checkout;
  resumedOrderId?: string;
  initialChoices?: OrderChoices;
  refreshCheckout: () => Promise<unknown>;
}

/** A resumed order opens on the payment step, so the other steps return there. */
function getPreviousStep(step: CheckoutStep, isResumed: boolean): CheckoutStep | undefined {
  if (isResumed) {
    return step === 'payment' ? undefined : 'payment';
  }
  return CHECKOUT_STEPS[CHECKOUT_STEPS.indexOf(step) - 1];
}

/** Owns the state of all three steps, so that moving between them keeps what was typed. */
export function CheckoutFlow({
  checkout,
  resumedOrderId,
  initialChoices,
  refreshCheckout,
}: CheckoutFlowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useDeviceServices();
  const { showToast } = useToast();
  const [step, setStep] = useState<CheckoutStep>(resumedOrderId ? 'payment' : 'size');
  const [size, setSize] = useState(initialChoices?.size ?? '');
  const [quantity, setQuantity] = useState(initialChoices?.quantity ?? 1);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const address = useAddressForm(
    initialChoices?.shippingAddress ?? checkout.lastAddress,
    checkout.countries,
  );
  const cardForm = useCardForm();
  const { order, saveOrder } = useDraftOrder(checkout.design, resumedOrderId);

  function openStep(nextStep: CheckoutStep): void {
    setStep(nextStep);
    AccessibilityInfo.announceForAccessibility(t(`checkout.steps.${nextStep}`));
  }

  async function submitAddress(shippingAddress: ShippingAddress): Promise<void> {
    try {
      address.resetFields((await saveOrder({ size, quantity, shippingAddress })).shippingAddress);
      openStep('payment');
    } catch (cause) {
      const error = toApiError(cause);
      if (error.code !== 'design_changed' && error.code !== 'unknown_size') {
        throw error;
      }
      await refreshCheckout();
      showToast(error.message, 'information');
      openStep('size');
    }
  }

  const finishedOrder = order && !isUnpaid(order) ? order : undefined;
  const finishedOrderId = finishedOrder?.id;
  const isPaid = finishedOrder?.status === 'paid';
  useEffect(() => {
    if (isPaid) {
      services.playHaptic('success');
    }
    if (finishedOrderId) {
      navigation.dispatch(StackActions.popTo('OrderDetail', { orderId: finishedOrderId }));
    }
  }, [finishedOrderId, isPaid, navigation, services]);

  const previousStep = getPreviousStep(step, !!resumedOrderId);
  const hasUnsavedAddress = address.form.formState.isDirty;
  const isEditable = !finishedOrder && !order?.paymentPending && !cardForm.formState.isSubmitting;
  usePreventRemove(isEditable && (!!previousStep || hasUnsavedAddress), ({ data: { action } }) => {
    if (previousStep && BACK_ACTION_TYPES.includes(action.type)) {
      openStep(previousStep);
    } else if (hasUnsavedAddress) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <Screen>
      <CheckoutHeader step={step} />
      {step === 'size' && (
        <SizeStep
          checkout={checkout}
          size={size}
          quantity={quantity}
          onSizeChange={setSize}
          onQuantityChange={setQuantity}
          onContinue={() => openStep('address')}
        />
      )}
      {step === 'address' && (
        <AddressStep
          checkout={checkout}
          orderId={order?.id}
          quantity={quantity}
          address={address}
          onSubmit={submitAddress}
        />
      )}
      {step === 'payment' && order && (
        <PaymentStep
          order={order}
          form={cardForm}
          paymentsAvailable={checkout.paymentsAvailable}
          onEdit={openStep}
        />
      )}
      <ConfirmDialog
        destructive
        visible={blockedAction !== null}
        title={t('checkout.leave.title')}
        message={t('checkout.leave.message')}
        confirmLabel={t('checkout.leave.confirm')}
        cancelLabel={t('checkout.leave.cancel')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
