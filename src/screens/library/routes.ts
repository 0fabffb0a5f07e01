import type { RouteTable } from '../../navigation/routeTable';

export type LibraryParamList = {
  Library: { target: 'newDraft' | 'openDraft' };
  Credits: undefined;
};

export const libraryRoutes: RouteTable<LibraryParamList> = {};
