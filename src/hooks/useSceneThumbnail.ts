import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { Size } from '../artwork/math';
import type { Rectangle, Side } from '../services/api/generatedApi';
import { useDeviceServices } from '../services/device/deviceServices';
import {
  getCachedThumbnail,
  getThumbnailKey,
  MAX_THUMBNAIL_SIZE,
  renderThumbnail,
} from '../services/thumbnails';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/networkSlice';
import { useCatalogue } from './useCatalogue';

/**
 * Returns an image URI of the `viewBox` of `side`, contained in `size` points, or null until it
 * is drawn. The arguments are compared by value.
 */
export function useSceneThumbnail(side: Side, viewBox: Rectangle, size: Size): string | null {
  const services = useDeviceServices();
  const catalogue = useCatalogue();
  const isOnline = useAppSelector(selectIsOnline);
  const scale = Math.min(PixelRatio.get(), MAX_THUMBNAIL_SIZE / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const view = { side, viewBox, width, height };
  const key = getThumbnailKey(view, catalogue);
  const [result, setResult] = useState<{ key: string; uri: string | null }>();

  const loadThumbnail = useEffectEvent(
    async (signal: AbortSignal) =>
      getCachedThumbnail(key) ?? renderThumbnail(services, catalogue, view, signal),
  );

  useEffect(() => {
    const controller = new AbortController();
    loadThumbnail(controller.signal).then(uri => {
      if (!controller.signal.aborted) {
        setResult({ key, uri });
      }
    }, services.recordError);
    return () => controller.abort();
  }, [services, key, isOnline]);

  // A recycled list cell still holds the result for its previous item.
  return result?.key === key ? result.uri : (getCachedThumbnail(key) ?? null);
}
