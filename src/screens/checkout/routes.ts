import type { RouteTable } from '../../navigation/routeTable';
import type { OrderSummary } from '../../services/api/generatedApi';
import { CheckoutScreen } from './CheckoutScreen';

export type OrderChoices = Pick<OrderSummary, 'size' | 'quantity' | 'shippingAddress'>;

export type CheckoutParamList = {
  Checkout: {
    designId: string;
    /** Resumes this unpaid order at the payment step. */
    orderId?: string;
    /** Prefills a new order. */
    choices?: OrderChoices;
  };
};

export const checkoutRoutes: RouteTable<CheckoutParamList> = {
  Checkout: { component: CheckoutScreen },
};
