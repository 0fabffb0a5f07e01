import { clampLayerPosition, getFitFactor, getLayerFrame, type Area } from './geometry';
import { FONT_SIZE_RANGE, IMAGE_SCALE_RANGE, type Range } from './limits';
import { clampNumber, roundTo } from './math';
import type { Layer } from './types';

/** Returns the resize factors that keep the layer's `fontSize` or `scale` in its range. */
export function getFactorRange(layer: Layer): Range {
  const [range, value] =
    layer.type === 'text' ? [FONT_SIZE_RANGE, layer.fontSize] : [IMAGE_SCALE_RANGE, layer.scale];
  return { min: range.min / value, max: range.max / value };
}

/** Scales a layer about its centre, within its size range. Text keeps its line breaks. */
export function resizeLayer<Kind extends Layer>(layer: Kind, factor: number): Kind {
  if (factor === 1) {
    return layer;
  }
  if (layer.type === 'image') {
    const scale = clampNumber(layer.scale * factor, IMAGE_SCALE_RANGE.min, IMAGE_SCALE_RANGE.max);
    return { ...layer, scale };
  }
  const fontSize = clampNumber(layer.fontSize * factor, FONT_SIZE_RANGE.min, FONT_SIZE_RANGE.max);
  const scaleLength = (length: number) => roundTo((length * fontSize) / layer.fontSize, 2);
  return {
    ...layer,
    fontSize,
    inkWidth: scaleLength(layer.inkWidth),
    inkHeight: scaleLength(layer.inkHeight),
    glyphs: layer.glyphs.map(glyph => ({
      ...glyph,
      x: scaleLength(glyph.x),
      y: scaleLength(glyph.y),
    })),
  };
}

/** Shrinks a layer that is larger than `area`, as far as its size range allows, and clamps it. */
export function shrinkLayerToFit<Kind extends Layer>(layer: Kind, area: Area): Kind {
  const factor = Math.min(1, getFitFactor(getLayerFrame(layer), area));
  return clampLayerPosition(resizeLayer(layer, factor), area);
}
