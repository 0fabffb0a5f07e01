import { getLayerSize } from '../artwork/geometry';
import type { Size } from '../artwork/math';
import type { Layer } from '../artwork/types';
import { SceneThumbnail } from './SceneThumbnail';

interface LayerThumbnailProps extends Size {
  layer: Layer;
  fit?: 'contain' | 'cover';
}

/** One layer, unrotated. Its placement is ignored, so moving it reuses the cached picture. */
export function LayerThumbnail({ layer, width, height, fit = 'contain' }: LayerThumbnailProps) {
  const centredLayer = { ...layer, x: 0, y: 0, z: 0, rotation: 0, scale: 1 };
  const size = getLayerSize(centredLayer);
  const ratios = [width / size.width, height / size.height];
  const scale = fit === 'cover' ? Math.max(...ratios) : Math.min(...ratios);
  const w = width / scale;
  const h = height / scale;
  return (
    <SceneThumbnail
      side={{ filterId: null, layers: [centredLayer] }}
      viewBox={{ x: -w / 2, y: -h / 2, w, h }}
      width={width}
      height={height}
    />
  );
}
