import uuid from 'react-native-uuid';
import type { ImageLayer, TextLayer } from '../services/api/generatedApi';
import { DARK_INK } from './color';
import { FULL_CROP } from './crop';
import { getLayerFrame, getMaxResizeFactor, type Area } from './geometry';
import { resizeLayer, shrinkLayerToFit } from './resizeLayer';
import type { TextLayerSource } from './text/fitText';
import type { DesignDocument } from './types';

/** New layers are centred at chest height, as a fraction of the print area's height. */
const DEFAULT_CENTER_Y = 0.4;
/** A new image's fraction of its maximum size, which leaves room to zoom and rotate it. */
const DEFAULT_IMAGE_EXTENT = 0.8;

export const DEFAULT_TEXT_STYLE = {
  fontId: 'anton',
  colorHex: DARK_INK,
  fontSize: 64,
  align: 'center',
  lineSpacing: 1.15,
  letterSpacing: 0,
  curve: 0,
  outlineWidth: 0,
  outlineColorHex: '#FFFFFF',
} satisfies Partial<TextLayer>;

export type LayerImage = Pick<
  ImageLayer,
  'imageId' | 'imageUrl' | 'imageWidth' | 'imageHeight' | 'sourceKind'
>;

export function createLayerId(): string {
  return uuid.v4();
}

function createLayerBase(area: Area) {
  const y = area.h * DEFAULT_CENTER_Y;
  return { id: createLayerId(), x: area.w / 2, y, rotation: 0, scale: 1, z: 0 };
}

export function createDocument(styleId: string, colorId: string): DesignDocument {
  return {
    styleId,
    colorId,
    front: { filterId: null, layers: [] },
    back: { filterId: null, layers: [] },
  };
}

/** Returns the style and position of text that has not been typed yet. */
export function createBlankText(area: Area): TextLayerSource {
  return { ...createLayerBase(area), ...DEFAULT_TEXT_STYLE, type: 'text', text: '' };
}

export function createImageLayer(
  image: LayerImage,
  area: Area,
  overrides: Partial<ImageLayer> = {},
): ImageLayer {
  const layer: ImageLayer = {
    ...createLayerBase(area),
    ...image,
    type: 'image',
    effectId: null,
    crop: FULL_CROP,
    flipX: false,
    flipY: false,
    shape: 'none',
    cutout: null,
    ...overrides,
  };
  const defaultFactor = DEFAULT_IMAGE_EXTENT * getMaxResizeFactor(getLayerFrame(layer), area);
  return shrinkLayerToFit(overrides.scale ? layer : resizeLayer(layer, defaultFactor), area);
}
