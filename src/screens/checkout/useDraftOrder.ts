import { useState } from 'react';
import uuid from 'react-native-uuid';
import type { DesignPreview, OrderDetail } from '../../services/api/generatedApi';
import { orderApi } from '../../services/api/orderApi';
import { useAppDispatch } from '../../store/hooks';
import { cacheOrder } from '../../store/orderThunks';
import { useOrder } from '../orders/useOrder';
import type { OrderChoices } from './routes';

interface DraftOrder {
  order: OrderDetail | undefined;
  /** Creates the checkout's order, or changes it if it exists. */
  saveOrder: (choices: OrderChoices) => Promise<OrderDetail>;
}

export function useDraftOrder(design: DesignPreview, resumedOrderId?: string): DraftOrder {
  const dispatch = useAppDispatch();
  const [orderId, setOrderId] = useState(resumedOrderId);
  const [checkoutId] = useState(() => uuid.v4());
  const [createOrder] = orderApi.endpoints.createOrder.useMutation();
  const [updateOrder] = orderApi.endpoints.updateOrder.useMutation();

  async function saveOrder(choices: OrderChoices): Promise<OrderDetail> {
    const request = orderId
      ? updateOrder({ orderId, orderChanges: choices })
      : createOrder({
          'Idempotency-Key': `${checkoutId}/${design.updatedAt}`,
          orderInput: {
            ...choices,
            designId: design.id,
            expectedDesignUpdatedAt: design.updatedAt,
          },
        });
    const order = await request.unwrap();
    dispatch(cacheOrder(order));
    setOrderId(order.id);
    return order;
  }

  return { order: useOrder(orderId).currentData, saveOrder };
}
