import { Group, type Transforms3d } from '@shopify/react-native-skia';
import { useCallback, type ReactNode } from 'react';
import type { Side } from '../../services/api/generatedApi';
import { IMAGE_BASE_SIZE, sortLayers } from '../geometry';
import { toRadians } from '../math';
import type { Layer } from '../types';
import { getGlyphRuns, RUN_EM_SIZE } from './glyphRuns';
import { ImageContent } from './ImageContent';
import type { LiveLayer, LiveLayerValue } from './liveLayer';
import { LiveTransform } from './LiveTransform';
import { isLayerLoaded, type SceneAssets } from './sceneAssets';
import { TextContent } from './TextContent';

interface SideSceneProps {
  side: Side;
  assets: SceneAssets;
  /** Output pixels for each mock-up pixel. It selects image levels and antialiases effects. */
  pixelScale: number;
  liveLayer?: LiveLayerValue;
}

/** The layers of a side in print-area coordinates, without those whose assets are not loaded. */
export function SideScene({ side, assets, pixelScale, liveLayer }: SideSceneProps) {
  const filter = side.filterId ? assets.catalogue.filtersById.get(side.filterId) : undefined;

  function renderContent(layer: Layer) {
    if (layer.type === 'text') {
      return <TextContent layer={layer} runs={getGlyphRuns(layer, assets.fonts)} filter={filter} />;
    }
    const levels = assets.images.get(layer.imageId);
    return (
      levels && (
        <ImageContent
          layer={layer}
          levels={levels}
          catalogue={assets.catalogue}
          filter={filter}
          pixelScale={pixelScale}
          liveLayer={liveLayer}
        />
      )
    );
  }

  return sortLayers(side.layers)
    .filter(layer => isLayerLoaded(layer, assets))
    .map(layer => (
      <LayerPlacement key={layer.id} layer={layer} liveLayer={liveLayer}>
        {renderContent(layer)}
      </LayerPlacement>
    ));
}

interface LayerPlacementProps extends Pick<SideSceneProps, 'liveLayer'> {
  layer: Layer;
  children: ReactNode;
}

function LayerPlacement({ layer, liveLayer, children }: LayerPlacementProps) {
  // The worklet captures only numbers, so that the glyphs are not copied to the UI thread.
  const { x, y, rotation } = layer;
  const size = layer.type === 'text' ? layer.fontSize : layer.scale;
  const scalePerSize = layer.type === 'text' ? 1 / RUN_EM_SIZE : IMAGE_BASE_SIZE;
  const getTransform = useCallback(
    (live: LiveLayer | null): Transforms3d => {
      'worklet';
      const placement = live ?? { x, y, rotation, size };
      return [
        { translateX: placement.x },
        { translateY: placement.y },
        { rotate: toRadians(placement.rotation) },
        { scale: placement.size * scalePerSize },
      ];
    },
    [x, y, rotation, size, scalePerSize],
  );
  return (
    <LiveTransform layerId={layer.id} liveLayer={liveLayer} getTransform={getTransform}>
      {transform => <Group transform={transform}>{children}</Group>}
    </LiveTransform>
  );
}
