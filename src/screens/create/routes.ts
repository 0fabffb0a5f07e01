import type { ImageTarget } from '../../hooks/useOpenEditor';
import { SLIDE_UP_OPTIONS, type RouteTable } from '../../navigation/routeTable';
import { CameraScreen } from './CameraScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type CreateParamList = {
  Camera: { target: ImageTarget };
  Templates: undefined;
};

export const createRoutes: RouteTable<CreateParamList> = {
  Camera: { component: CameraScreen, options: SLIDE_UP_OPTIONS },
  Templates: { component: TemplatesScreen },
};
