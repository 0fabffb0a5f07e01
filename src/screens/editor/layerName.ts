import { t } from 'i18next';
import type { Layer } from '../../artwork/types';
import type { CatalogueIndex } from '../../store/catalogueIndex';

/** Returns the words of a text layer on one line, or the title of a photo. */
export function getLayerName(layer: Layer, catalogue: CatalogueIndex): string {
  return layer.type === 'text'
    ? layer.text.replace(/\s+/g, ' ')
    : (catalogue.photosById.get(layer.imageId)?.title ?? t('editor.layers.photo'));
}
