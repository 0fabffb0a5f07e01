import type { RouteTable } from '../../navigation/routeTable';

export type CreateParamList = {
  Camera: { target: 'newDraft' | 'openDraft' };
  Templates: undefined;
};

export const createRoutes: RouteTable<CreateParamList> = {};
