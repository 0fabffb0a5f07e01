import type { OrderDetail, OrderStatus, OrderSummary } from '../../services/api/generatedApi';
import type { Tone } from '../../theme/tokens';

export type DisplayStatus = OrderStatus | 'confirming';

export interface TimelineStep {
  name: DisplayStatus | 'placed' | 'refunding' | 'refunded';
  state: 'complete' | 'current' | 'upcoming';
  time?: string;
}

const FULFILMENT_STATUSES = ['paid', 'in_production', 'shipped', 'delivered'] as const;

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  pending_payment: 'warning',
  confirming: 'warning',
  payment_failed: 'error',
  paid: 'information',
  in_production: 'warning',
  shipped: 'information',
  delivered: 'success',
  cancelled: 'neutral',
};

export function isUnpaid({ status }: OrderSummary): boolean {
  return status === 'pending_payment' || status === 'payment_failed';
}

export function isPayable(order: OrderSummary): boolean {
  return isUnpaid(order) && !order.paymentPending;
}

export function getDisplayStatus({ status, paymentPending }: OrderSummary): DisplayStatus {
  return status === 'pending_payment' && paymentPending ? 'confirming' : status;
}

/** Returns when the order last entered `status`. */
export function getStatusTime({ timeline }: OrderDetail, status: OrderStatus): string | undefined {
  return timeline.filter(event => event.status === status).pop()?.createdAt;
}

export function listTimelineSteps(order: OrderDetail): TimelineStep[] {
  function createStep(status: OrderStatus): TimelineStep {
    const time = getStatusTime(order, status);
    const otherState = time ? 'complete' : 'upcoming';
    return { name: status, state: status === order.status ? 'current' : otherState, time };
  }

  const steps: TimelineStep[] = [{ name: 'placed', state: 'complete', time: order.createdAt }];
  if (order.status === 'cancelled') {
    steps.push(...[createStep('paid'), createStep('cancelled')].filter(step => step.time));
    if (order.refundedAt) {
      steps.push({ name: 'refunded', state: 'complete', time: order.refundedAt });
    } else if (order.paymentRef) {
      steps.push({ name: 'refunding', state: 'upcoming' });
    }
  } else if (isUnpaid(order)) {
    const time = order.status === 'payment_failed' ? getStatusTime(order, order.status) : undefined;
    steps.push({ name: getDisplayStatus(order), state: 'current', time });
    steps.push(...FULFILMENT_STATUSES.slice(1).map(createStep));
  } else {
    steps.push(...FULFILMENT_STATUSES.map(createStep));
  }
  return steps;
}
