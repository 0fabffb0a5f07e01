import type { SideName } from '../../artwork/types';
import { SLIDE_UP_OPTIONS, type RouteTable } from '../../navigation/routeTable';
import { DesignDetailScreen } from './DesignDetailScreen';
import { DesignZoomScreen } from './DesignZoomScreen';
import { ShareScreen } from './ShareScreen';

export type DesignParamList = {
  DesignDetail: { designId: string };
  DesignZoom: { designId: string; sideName: SideName };
  Share: { designId: string; sideName?: SideName };
};

export const designRoutes: RouteTable<DesignParamList> = {
  DesignDetail: { component: DesignDetailScreen },
  DesignZoom: {
    component: DesignZoomScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  Share: { component: ShareScreen, options: SLIDE_UP_OPTIONS },
};
