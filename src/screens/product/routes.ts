import type { RouteTable } from '../../navigation/routeTable';

export type ProductParamList = {
  ProductPicker: undefined;
};

export const productRoutes: RouteTable<ProductParamList> = {};
