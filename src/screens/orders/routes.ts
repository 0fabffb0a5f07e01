import type { RouteTable } from '../../navigation/routeTable';
import { OrderDetailScreen } from './OrderDetailScreen';

export type OrdersParamList = {
  OrderDetail: { orderId: string };
};

export const ordersRoutes: RouteTable<OrdersParamList> = {
  OrderDetail: { component: OrderDetailScreen },
};
