import { skipToken } from '@reduxjs/toolkit/query';
import { orderApi } from '../../services/api/orderApi';

const PENDING_PAYMENT_POLLING_MS = 10_000;

/** The socket keeps the order current. A pending payment is also polled, in case it is blocked. */
export function useOrder(orderId: string | undefined) {
  const argument = orderId ? { orderId } : skipToken;
  const { currentData } = orderApi.endpoints.getOrder.useQueryState(argument);
  return orderApi.endpoints.getOrder.useQuery(argument, {
    refetchOnFocus: true,
    pollingInterval: currentData?.paymentPending ? PENDING_PAYMENT_POLLING_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
