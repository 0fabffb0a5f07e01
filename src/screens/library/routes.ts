import type { ImageTarget } from '../../hooks/useOpenEditor';
import type { RouteTable } from '../../navigation/routeTable';
import { CreditsScreen } from './CreditsScreen';
import { LibraryScreen } from './LibraryScreen';

export type LibraryParamList = {
  Library: { target: ImageTarget };
  Credits: undefined;
};

export const libraryRoutes: RouteTable<LibraryParamList> = {
  Library: { component: LibraryScreen },
  Credits: { component: CreditsScreen },
};
