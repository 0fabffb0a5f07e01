import type { ImageLevels } from '../artwork/scene/imageLevels';
import { listFontIds, type SceneAssets } from '../artwork/scene/sceneAssets';
import type { FontFace } from '../artwork/text/fontFace';
import type { Layer } from '../artwork/types';
import type { CatalogueIndex } from '../store/catalogueIndex';
import type { Side } from './api/generatedApi';
import { getDecodedImage, loadImage } from './decodedImages';
import type { DeviceServices } from './device/deviceServices';
import { getLoadedFont, loadFont } from './fontLoader';

/** Collects those fonts and images of `side` that are in memory. */
export function getLoadedAssets(side: Side, catalogue: CatalogueIndex): SceneAssets {
  const fonts = new Map<string, FontFace>();
  for (const fontId of side.layers.flatMap(listFontIds)) {
    const entry = catalogue.fontsById.get(fontId);
    const font = entry && getLoadedFont(entry);
    if (font) {
      fonts.set(fontId, font);
    }
  }
  const images = new Map<string, ImageLevels>();
  for (const { imageId } of side.layers.filter(layer => layer.type === 'image')) {
    const levels = getDecodedImage(imageId);
    if (levels) {
      images.set(imageId, levels);
    }
  }
  return { catalogue, fonts, images };
}

export async function loadLayerAssets(
  services: DeviceServices,
  catalogue: CatalogueIndex,
  layer: Layer,
): Promise<void> {
  if (layer.type === 'image') {
    return loadImage(services, layer);
  }
  await Promise.all(
    listFontIds(layer).map(async fontId => {
      const entry = catalogue.fontsById.get(fontId);
      if (!entry) {
        throw new Error(`The catalogue has no font "${fontId}"`);
      }
      await loadFont(services, entry);
    }),
  );
}
