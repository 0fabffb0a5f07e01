import type { Effect, Filter, Shader } from '../../services/api/generatedApi';
import type { FontSet } from '../text/fontFace';
import type { Layer } from '../types';
import type { ImageLevels } from './imageLevels';

export interface SceneCatalogue {
  effectsById: ReadonlyMap<string, Effect>;
  filtersById: ReadonlyMap<string, Filter>;
  shadersById: ReadonlyMap<string, Shader>;
}

export interface SceneAssets {
  catalogue: SceneCatalogue;
  fonts: FontSet;
  /** By `imageId`. */
  images: ReadonlyMap<string, ImageLevels>;
}

export function listFontIds(layer: Layer): string[] {
  return layer.type === 'text' ? [...new Set(layer.glyphs.map(glyph => glyph.fontId))] : [];
}

export function isLayerLoaded(layer: Layer, { fonts, images }: SceneAssets): boolean {
  return layer.type === 'image'
    ? images.has(layer.imageId)
    : layer.glyphs.every(glyph => fonts.has(glyph.fontId));
}
