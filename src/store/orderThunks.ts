import uuid from 'react-native-uuid';
import { sendRequest } from '../services/api/baseApi';
import type { OrderDetail, PaymentInput } from '../services/api/generatedApi';
import { orderApi } from '../services/api/orderApi';
import type { AppThunk } from './store';

/** Puts a mutation's response in the cache, so that the next screen never shows an older total. */
export function cacheOrder(order: OrderDetail) {
  return orderApi.util.upsertQueryEntries([
    { endpointName: 'getOrder', arg: { orderId: order.id }, value: order },
  ]);
}

/** Replaces the generated mutation, whose actions would carry the card into the store. */
export function submitPayment(orderId: string, payment: PaymentInput): AppThunk {
  return async (dispatch, getState, extra) => {
    const controller = new AbortController();
    const { data, error } = await sendRequest(
      {
        url: `/orders/${orderId}/payment`,
        method: 'POST',
        body: payment,
        headers: { 'Idempotency-Key': uuid.v4() },
      },
      {
        dispatch,
        getState,
        extra,
        endpoint: 'payOrder',
        type: 'mutation',
        signal: controller.signal,
        abort: () => controller.abort(),
      },
      {},
    );
    if (!error) {
      dispatch(cacheOrder(data as OrderDetail));
    }
    dispatch(orderApi.util.invalidateTags(['Order']));
    if (error) {
      throw error;
    }
  };
}
