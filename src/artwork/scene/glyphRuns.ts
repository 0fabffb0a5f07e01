import type { Glyph, TextLayer } from '../../services/api/generatedApi';
import { toRadians } from '../math';
import { getGlyphPath, type FontSet } from '../text/fontFace';

/** The em size of a run's path, whatever the layer's `fontSize`. */
export const RUN_EM_SIZE = 200;

/** Consecutive glyphs of one colour as one path, so that joined letters show no seam. */
export interface GlyphRun {
  /** Null for the layer's own colour. */
  colorHex: string | null;
  path: string;
}

/** Moving or recolouring a layer keeps its `glyphs` array, and so its runs. */
const runsByGlyphs = new WeakMap<Glyph[], GlyphRun[]>();

function placeGlyph(glyph: Glyph, fontSize: number, fonts: FontSet): string {
  const font = fonts.get(glyph.fontId);
  if (!font) {
    throw new Error(`fonts does not contain "${glyph.fontId}"`);
  }
  const outlineScale = RUN_EM_SIZE / font.unitsPerEm;
  const cosine = outlineScale * Math.cos(toRadians(glyph.rotation));
  const sine = outlineScale * Math.sin(toRadians(glyph.rotation));
  const x = (glyph.x * RUN_EM_SIZE) / fontSize;
  const y = (glyph.y * RUN_EM_SIZE) / fontSize;
  return getGlyphPath(font, glyph.glyphId).transform(cosine, sine, sine, -cosine, x, y).toSVG();
}

function createGlyphRuns(layer: TextLayer, fonts: FontSet): GlyphRun[] {
  const runs: GlyphRun[] = [];
  for (const glyph of layer.glyphs) {
    const colorHex = glyph.colorHex ?? null;
    const path = placeGlyph(glyph, layer.fontSize, fonts);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.colorHex === colorHex) {
      lastRun.path += path;
    } else {
      runs.push({ colorHex, path });
    }
  }
  return runs;
}

export function getGlyphRuns(layer: TextLayer, fonts: FontSet): GlyphRun[] {
  const runs = runsByGlyphs.get(layer.glyphs) ?? createGlyphRuns(layer, fonts);
  runsByGlyphs.set(layer.glyphs, runs);
  return runs;
}
