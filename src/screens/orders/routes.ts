import type { RouteTable } from '../../navigation/routeTable';

export type OrdersParamList = {
  OrderDetail: { orderId: string };
};

export const ordersRoutes: RouteTable<OrdersParamList> = {};
