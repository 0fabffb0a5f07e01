import type { SharedValue } from 'react-native-reanimated';
import type { Crop } from '../../services/api/generatedApi';

/** The placement of the layer under a gesture. It replaces the layer's own until it is null. */
export interface LiveLayer {
  id: string;
  x: number;
  y: number;
  rotation: number;
  /** `scale` for an image, `fontSize` for text. */
  size: number;
  /** It must have the aspect ratio of the layer's own crop. */
  crop?: Crop;
}

export type LiveLayerValue = Pick<SharedValue<LiveLayer | null>, 'get'>;
