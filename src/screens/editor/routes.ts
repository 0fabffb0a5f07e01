import type { RouteTable } from '../../navigation/routeTable';

export type EditorParamList = {
  Editor: { startWithText?: boolean } | undefined;
};

export const editorRoutes: RouteTable<EditorParamList> = {};
