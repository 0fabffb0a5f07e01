import type { TextLayer } from '../../services/api/generatedApi';
import { canLayerFit, clampLayerPosition, type Area } from '../geometry';
import { FONT_SIZE_RANGE } from '../limits';
import { toRadians } from '../math';
import type { FontSet } from './fontFace';
import { layoutText, type ShapingCache } from './layoutText';

/** A text layer before layout. */
export type TextLayerSource = Omit<TextLayer, 'glyphs' | 'inkWidth' | 'inkHeight'>;

/** In em: room for ink that extends beyond a line's advance, such as a script font's swash. */
const OVERHANG_ALLOWANCE = 2;

/** Returns the longest baseline that fits in `area` at the layer's rotation and curve. */
function getMaxLineWidth({ rotation, curve, fontSize }: TextLayerSource, area: Area): number {
  const cosine = Math.abs(Math.cos(toRadians(rotation)));
  const sine = Math.abs(Math.sin(toRadians(rotation)));
  const chord = Math.min((area.w - fontSize * sine) / cosine, (area.h - fontSize * cosine) / sine);
  const arc = toRadians(Math.abs(curve));
  return arc === 0 ? chord : (chord * arc) / (2 * Math.sin(Math.min(arc, Math.PI) / 2));
}

/** Lays `layer` out at its own font size, wrapped to `area`. The result may not fit. */
export function wrapTextLayer(
  layer: TextLayerSource,
  fonts: FontSet,
  area: Area,
  cache?: ShapingCache,
): TextLayer {
  const maxWidth = getMaxLineWidth(layer, area);
  const { glyphs, inkWidth, inkHeight } = layoutText(layer, fonts, maxWidth, cache);
  return { ...layer, glyphs, inkWidth, inkHeight };
}

/** Finds by bisection a whole font size, below the layer's own, at which the text fits. */
function shrinkTextLayer(
  layer: TextLayerSource,
  fonts: FontSet,
  area: Area,
  cache: ShapingCache,
): TextLayer | null {
  let best: TextLayer | null = null;
  let low = FONT_SIZE_RANGE.min;
  let high = Math.ceil(layer.fontSize) - 1;
  while (low <= high) {
    const fontSize = Math.ceil((low + high) / 2);
    const candidate = wrapTextLayer({ ...layer, fontSize }, fonts, area, cache);
    if (canLayerFit(candidate, area)) {
      best = candidate;
      low = fontSize + 1;
    } else {
      high = fontSize - 1;
    }
  }
  return best;
}

/** The layout for text that fits at no size: one plain paragraph at the minimum font size. */
function compactTextLayer(layer: TextLayerSource, fonts: FontSet, area: Area): TextLayer {
  const fontSize = FONT_SIZE_RANGE.min;
  const plain = { ...layer, fontSize, rotation: 0, curve: 0, letterSpacing: 0, lineSpacing: 1.15 };
  const paragraph = { ...plain, text: layer.text.replace(/\s+/g, ' ') };
  const narrowArea = { ...area, w: area.w - OVERHANG_ALLOWANCE * fontSize };
  return { ...wrapTextLayer(paragraph, fonts, narrowArea), text: layer.text };
}

/** Lays `layer` out inside `area`: text that outgrows it wraps, then shrinks. */
export function fitTextLayer(layer: TextLayerSource, fonts: FontSet, area: Area): TextLayer {
  const cache: ShapingCache = new Map();
  const wrapped = wrapTextLayer(layer, fonts, area, cache);
  const fitted = canLayerFit(wrapped, area) ? wrapped : shrinkTextLayer(layer, fonts, area, cache);
  return clampLayerPosition(fitted ?? compactTextLayer(layer, fonts, area), area);
}
