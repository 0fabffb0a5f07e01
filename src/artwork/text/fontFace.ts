import { create, type COLRTable, type Font, type Path } from 'fontkit';
import { formatHexColor } from '../color';
import type { Bounds } from '../geometry';
import { toRadians } from '../math';

/** Ink is opaque, so the fainter parts of an emoji (soft shadows) are left out. */
const MIN_PART_ALPHA = 128;

export type FontFace = Font;
/** Parsed fonts by catalogue id. */
export type FontSet = ReadonlyMap<string, FontFace>;
export type LoadFont = (fontId: string) => Promise<FontFace>;

/** One outline of a glyph. A colour emoji has one for each colour. */
export interface GlyphPart {
  glyphId: number;
  colorHex?: string;
  /** In em, with y pointing down from the baseline. */
  bounds: Bounds;
}

export function parseFont(bytes: Uint8Array): FontFace {
  const font = create(bytes);
  if ('fonts' in font) {
    throw new Error(`bytes must hold one font, got a ${font.type} collection`);
  }
  return font;
}

/** For each colour font, the id of an emoji that contains each part, by the part's glyph id. */
const emojiIndexes = new WeakMap<COLRTable, Map<number, number>>();

function getEmojiIndex(table: COLRTable): Map<number, number> {
  let index = emojiIndexes.get(table);
  if (!index) {
    index = new Map(
      table.baseGlyphRecord.flatMap(({ gid, firstLayerIndex, numLayers }) =>
        table.layerRecords
          .slice(firstLayerIndex, firstLayerIndex + numLayers)
          .map(part => [part.gid, gid] as const),
      ),
    );
    emojiIndexes.set(table, index);
  }
  return index;
}

/** Returns the outline of `glyphId` in font units, with y pointing up. */
export function getGlyphPath(font: FontFace, glyphId: number): Path {
  const emojiId = font.COLR && getEmojiIndex(font.COLR).get(glyphId);
  if (emojiId) {
    // fontkit returns the outline of an emoji's part only after the emoji's layers have been read.
    void font.getGlyph(emojiId).layers;
  }
  return font.getGlyph(glyphId).path;
}

/** Returns SVG path data in font units, with y pointing down from the baseline. */
export function getGlyphOutline(font: FontFace, glyphId: number): string {
  return getGlyphPath(font, glyphId).scale(1, -1).toSVG();
}

/** Returns the bounds of an outline rotated clockwise about its origin, in em with y pointing down. */
export function measureGlyph(font: FontFace, glyphId: number, rotation: number): Bounds {
  const path = getGlyphPath(font, glyphId);
  // Font outlines have y pointing up, where a clockwise angle is negative.
  const { bbox } = rotation === 0 ? path : path.rotate(-toRadians(rotation));
  const { unitsPerEm } = font;
  return {
    left: bbox.minX / unitsPerEm,
    top: -bbox.maxY / unitsPerEm,
    right: bbox.maxX / unitsPerEm,
    bottom: -bbox.minY / unitsPerEm,
  };
}

function listColorParts(
  { COLR, CPAL }: FontFace,
  glyphId: number,
): Omit<GlyphPart, 'bounds'>[] | undefined {
  const emoji = COLR?.baseGlyphRecord.find(record => record.gid === glyphId);
  if (!COLR || !emoji) {
    return undefined;
  }
  return COLR.layerRecords
    .slice(emoji.firstLayerIndex, emoji.firstLayerIndex + emoji.numLayers)
    .flatMap(({ gid, paletteIndex }) => {
      const color = CPAL?.colorRecords[paletteIndex];
      return color && color.alpha >= MIN_PART_ALPHA
        ? { glyphId: gid, colorHex: formatHexColor([color.red, color.green, color.blue]) }
        : [];
    });
}

/** Lists the outlines that draw `glyphId`, from back to front; none for a space. */
export function listGlyphParts(font: FontFace, glyphId: number): GlyphPart[] {
  const parts = listColorParts(font, glyphId) ?? [{ glyphId }];
  return parts
    .map(({ glyphId: id, colorHex }) => ({
      glyphId: id,
      colorHex,
      bounds: measureGlyph(font, id, 0),
    }))
    .filter(({ bounds }) => bounds.right > bounds.left);
}
