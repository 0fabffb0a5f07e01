import type { LayerImage } from '../artwork/layerFactory';
import { decodeImageLevels, type ImageLevels } from '../artwork/scene/imageLevels';
import type { Side } from './api/generatedApi';
import type { DeviceServices } from './device/deviceServices';
import { readLayerImage } from './layerImages';

/** Unused images are kept for undo and for the other side of the shirt. */
export const MAX_UNUSED_IMAGE_COUNT = 4;
/** Skia's renderer commits after React does, and may draw a released image until then. */
export const EVICTION_DELAY_MS = 500;

/** All three are keyed by `imageId`. The least recently used image is first. */
const decodedImages = new Map<string, ImageLevels>();
const pendingImages = new Map<string, Promise<void>>();
const referenceCounts = new Map<string, number>();
let evictionTimer: ReturnType<typeof setTimeout> | undefined;

function evictUnusedImages(): void {
  const unusedImages = [...decodedImages].filter(([imageId]) => !referenceCounts.has(imageId));
  for (const [imageId, levels] of unusedImages.slice(0, -MAX_UNUSED_IMAGE_COUNT)) {
    decodedImages.delete(imageId);
    levels.forEach(level => level.dispose());
  }
}

function scheduleEviction(): void {
  clearTimeout(evictionTimer);
  if (decodedImages.size > MAX_UNUSED_IMAGE_COUNT) {
    evictionTimer = setTimeout(evictUnusedImages, EVICTION_DELAY_MS);
  }
}

function releaseImage(imageId: string): void {
  const referenceCount = (referenceCounts.get(imageId) ?? 0) - 1;
  if (referenceCount > 0) {
    referenceCounts.set(imageId, referenceCount);
    return;
  }
  referenceCounts.delete(imageId);
  const levels = decodedImages.get(imageId);
  if (levels) {
    decodedImages.delete(imageId);
    decodedImages.set(imageId, levels);
    scheduleEviction();
  }
}

/** Protects the images of `side` from eviction until the returned function is called. */
export function retainImages(side: Side): () => void {
  const imageIds = side.layers.flatMap(layer => (layer.type === 'image' ? layer.imageId : []));
  imageIds.forEach(id => referenceCounts.set(id, (referenceCounts.get(id) ?? 0) + 1));
  return () => imageIds.forEach(releaseImage);
}

export function getDecodedImage(imageId: string): ImageLevels | undefined {
  return decodedImages.get(imageId);
}

/** Makes `image` available through `getDecodedImage`. A failure is not cached. */
export async function loadImage(services: DeviceServices, image: LayerImage): Promise<void> {
  const { imageId } = image;
  if (!decodedImages.has(imageId) && !pendingImages.has(imageId)) {
    const pendingImage = readLayerImage(services, image)
      .then(bytes => {
        decodedImages.set(imageId, decodeImageLevels(bytes));
        scheduleEviction();
      })
      .finally(() => pendingImages.delete(imageId));
    pendingImages.set(imageId, pendingImage);
  }
  await pendingImages.get(imageId);
}
