import type { SkSurface } from '@shopify/react-native-skia';
import { drawSide, type SideView } from '../artwork/scene/drawSide';
import { isLayerLoaded } from '../artwork/scene/sceneAssets';
import type { CatalogueIndex } from '../store/catalogueIndex';
import { retainImages } from './decodedImages';
import type { DeviceServices } from './device/deviceServices';
import { getLoadedAssets, loadLayerAssets } from './sceneLoader';

/** The side of the one surface, in pixels. */
export const MAX_THUMBNAIL_SIZE = 1024;
/** The total length of the cached data URIs. */
export const MAX_CACHE_LENGTH = 16 * 1024 * 1024;

/** Data URIs by key. The oldest is first. */
const cachedUris = new Map<string, string>();
let cacheLength = 0;
let queueTail: Promise<unknown> = Promise.resolve();
const surfaces = new WeakMap<DeviceServices, SkSurface>();

function getSurface(services: DeviceServices): SkSurface {
  const surface =
    surfaces.get(services) ?? services.createSkiaSurface(MAX_THUMBNAIL_SIZE, MAX_THUMBNAIL_SIZE);
  if (!surface) {
    throw new Error(`createSkiaSurface failed for a size of ${MAX_THUMBNAIL_SIZE}`);
  }
  surfaces.set(services, surface);
  return surface;
}

/** Returns a string that is equal for views that draw the same pixels. */
export function getThumbnailKey(view: SideView, catalogue: CatalogueIndex): string {
  const { filterId, layers } = view.side;
  const layerKeys = layers.map(layer =>
    layer.type === 'text'
      ? // The other properties determine the glyphs.
        { ...layer, glyphs: layer.glyphs.length }
      : { ...layer, imageUrl: null, effect: catalogue.effectsById.get(layer.effectId ?? '') },
  );
  return JSON.stringify({ ...view, side: [catalogue.filtersById.get(filterId ?? ''), layerKeys] });
}

export function getCachedThumbnail(key: string): string | undefined {
  return cachedUris.get(key);
}

function cacheThumbnail(key: string, uri: string): void {
  cacheLength += uri.length - (cachedUris.get(key)?.length ?? 0);
  cachedUris.set(key, uri);
  for (const [oldKey, oldUri] of cachedUris) {
    if (cacheLength <= MAX_CACHE_LENGTH) {
      break;
    }
    cachedUris.delete(oldKey);
    cacheLength -= oldUri.length;
  }
}

/** Runs `task` after the earlier ones, in its own macrotask so that touches are handled between. */
function enqueueTask(task: () => Promise<string>, signal: AbortSignal): Promise<string | null> {
  const result = queueTail.then(async () => {
    if (!signal.aborted) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    return signal.aborted ? null : task();
  });
  queueTail = Promise.allSettled([result]);
  return result;
}

async function drawThumbnail(
  services: DeviceServices,
  catalogue: CatalogueIndex,
  view: SideView,
): Promise<string> {
  const assets = getLoadedAssets(view.side, catalogue);
  const image = await drawSide(getSurface(services), view, assets);
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  if (view.side.layers.every(layer => isLayerLoaded(layer, assets))) {
    cacheThumbnail(getThumbnailKey(view, catalogue), uri);
  }
  return uri;
}

/**
 * Returns a PNG data URI of `view`, or null if `signal` aborts before its turn.
 * A layer whose font or image cannot be loaded is left out.
 */
export async function renderThumbnail(
  services: DeviceServices,
  catalogue: CatalogueIndex,
  view: SideView,
  signal: AbortSignal,
): Promise<string | null> {
  const releaseImages = retainImages(view.side);
  try {
    await Promise.allSettled(
      view.side.layers.map(layer => loadLayerAssets(services, catalogue, layer)),
    );
    return await enqueueTask(() => drawThumbnail(services, catalogue, view), signal);
  } finally {
    releaseImages();
  }
}
