import { SLIDE_UP_OPTIONS, type RouteTable } from '../../navigation/routeTable';
import { EditorScreen } from './EditorScreen';

export type EditorParamList = {
  Editor: { startWithText?: boolean } | undefined;
};

export const editorRoutes: RouteTable<EditorParamList> = {
  Editor: { component: EditorScreen, options: SLIDE_UP_OPTIONS },
};
