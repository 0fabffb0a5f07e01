/** The ranges that the server accepts for layers. Lengths are mock-up pixels or em. */

export interface Range {
  min: number;
  max: number;
}

export const MAX_LAYER_COUNT = 20;
export const MAX_TEXT_LENGTH = 200;
/** A colour emoji is one glyph for each of its colours. */
export const MAX_GLYPH_COUNT = 2000;
export const MAX_DESIGN_GLYPH_COUNT = 10_000;

export const FONT_SIZE_RANGE: Range = { min: 8, max: 200 };
export const IMAGE_SCALE_RANGE: Range = { min: 0.1, max: 5 };
export const ROTATION_RANGE: Range = { min: -180, max: 180 };
export const CURVE_RANGE: Range = { min: -360, max: 360 };
export const OUTLINE_WIDTH_RANGE: Range = { min: 0, max: 0.2 };
export const LETTER_SPACING_RANGE: Range = { min: -0.1, max: 1 };
export const LINE_SPACING_RANGE: Range = { min: 0.5, max: 3 };
