import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { isLayerLoaded, type SceneAssets } from '../artwork/scene/sceneAssets';
import type { Side } from '../services/api/generatedApi';
import { retainImages } from '../services/decodedImages';
import { useDeviceServices } from '../services/device/deviceServices';
import { getLoadedAssets, loadLayerAssets } from '../services/sceneLoader';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/networkSlice';
import { useCatalogue } from './useCatalogue';

interface SceneAssetsState {
  assets: SceneAssets;
  isLoading: boolean;
  failedLayerIds: string[];
  retry(): void;
}

/** Loads the fonts and images of `side`, and keeps them in memory while it is shown. */
export function useSceneAssets(side: Side): SceneAssetsState {
  const services = useDeviceServices();
  const catalogue = useCatalogue();
  const isOnline = useAppSelector(selectIsOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [statuses, setStatuses] = useState<Record<string, 'loaded' | 'failed'>>({});
  const assets = getLoadedAssets(side, catalogue);
  const missingLayers = side.layers.filter(layer => !isLayerLoaded(layer, assets));
  const isComplete = missingLayers.length === 0;

  useLayoutEffect(() => retainImages(side), [side]);

  useEffect(() => {
    if (isComplete) {
      return;
    }
    let isCurrent = true;
    side.layers.forEach(async layer => {
      const status = await loadLayerAssets(services, catalogue, layer).then(
        () => 'loaded' as const,
        () => 'failed' as const,
      );
      if (isCurrent) {
        setStatuses(previous => ({ ...previous, [layer.id]: status }));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [services, catalogue, side, isComplete, isOnline, retryCount]);

  const retry = useCallback(() => {
    setStatuses({});
    setRetryCount(count => count + 1);
  }, []);

  const failedLayerIds = missingLayers.map(({ id }) => id).filter(id => statuses[id] === 'failed');
  return { assets, isLoading: missingLayers.length > failedLayerIds.length, failedLayerIds, retry };
}
