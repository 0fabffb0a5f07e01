import type { RouteTable } from '../../navigation/routeTable';

export type CheckoutParamList = {
  Checkout: { designId: string };
};

export const checkoutRoutes: RouteTable<CheckoutParamList> = {};
