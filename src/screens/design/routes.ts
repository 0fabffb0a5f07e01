import type { RouteTable } from '../../navigation/routeTable';

export type DesignParamList = {
  DesignDetail: { designId: string };
  Share: { designId: string };
};

export const designRoutes: RouteTable<DesignParamList> = {};
