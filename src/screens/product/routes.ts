import { SLIDE_UP_OPTIONS, type RouteTable } from '../../navigation/routeTable';
import { ProductPickerScreen } from './ProductPickerScreen';

export type ProductParamList = {
  ProductPicker: undefined;
};

export const productRoutes: RouteTable<ProductParamList> = {
  ProductPicker: { component: ProductPickerScreen, options: SLIDE_UP_OPTIONS },
};
