import type { TextLayer } from '../../services/api/generatedApi';
import { rotatePoint, roundTo, toDegrees, toRadians, type Point } from '../math';
import type { FontSet } from './fontFace';
import { matchGraphemeFonts } from './fontFallback';
import { measureInk, type PlacedGlyph } from './measureInk';
import { getParagraphDirection, shapeLine, type ShapedLine } from './shapeLine';
import { wrapParagraph } from './wrapParagraph';

/** Above this size a word that is too wide stays whole, so that the text shrinks instead. */
const MAX_WORD_SPLIT_FONT_SIZE = 24;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
/** In em. Keeps the arc of text with no advance (a lone mark) finite. */
const MIN_RADIUS = 0.01;
/** In em: between the x-height and the cap height of most fonts. */
const LETTER_HEIGHT = 0.6;

type TextProperties = Pick<
  TextLayer,
  | 'text'
  | 'fontId'
  | 'fontSize'
  | 'align'
  | 'lineSpacing'
  | 'letterSpacing'
  | 'curve'
  | 'outlineWidth'
>;

interface TextLayout extends Pick<TextLayer, 'glyphs' | 'inkWidth' | 'inkHeight'> {
  /** The length of the longest line's baseline. */
  advanceWidth: number;
  /** The middle of the first baseline, from the centre of the ink. */
  origin: Point;
}

/** Shaped lines by direction and text. Valid for layouts that differ only in `fontSize`. */
export type ShapingCache = Map<string, ShapedLine>;

function shapeLines(
  properties: TextProperties,
  fonts: FontSet,
  maxWidth: number,
  cache: ShapingCache,
): ShapedLine[] {
  const { letterSpacing } = properties;
  const graphemeFonts = matchGraphemeFonts(properties, fonts);
  return properties.text.split('\n').flatMap(paragraph => {
    const context = { graphemeFonts, letterSpacing, direction: getParagraphDirection(paragraph) };
    function shapeText(text: string): ShapedLine {
      const key = context.direction + text;
      const line = cache.get(key) ?? shapeLine(text, context);
      cache.set(key, line);
      return line;
    }
    return wrapParagraph(paragraph, {
      maxWidth: maxWidth / properties.fontSize - 2 * properties.outlineWidth,
      letterSpacing,
      canSplitWords: properties.fontSize <= MAX_WORD_SPLIT_FONT_SIZE,
      measureText: text => shapeText(text).width,
    }).map(shapeText);
  });
}

/**
 * Returns the height above the baseline, in em, at which curved letters keep their spacing. On a
 * negative curve their tops converge, and would overlap if they were spaced along the baseline.
 */
export function getSpacingHeight(curve: number): number {
  return curve < 0 ? LETTER_HEIGHT : 0;
}

/** Returns the y of the centre of the concentric baselines, so that none spans more than `curve`. */
function getArcCenterY(lines: ShapedLine[], { curve, lineSpacing }: TextProperties): number {
  const centers = lines.map((line, index) => {
    const radius = Math.max(line.width / toRadians(Math.abs(curve)), MIN_RADIUS);
    return index * lineSpacing - getSpacingHeight(curve) + Math.sign(curve) * radius;
  });
  return curve > 0 ? Math.max(...centers) : Math.min(...centers);
}

/** Maps a `point` of a straight baseline to the arc about (0, `centerY`). */
function bendPoint(point: Point, centerY: number, curve: number): Point & { rotation: number } {
  const radius = centerY - point.y;
  const angle = point.x / (radius + getSpacingHeight(curve));
  return {
    x: radius * Math.sin(angle),
    y: centerY - radius * Math.cos(angle),
    rotation: roundTo(toDegrees(angle) % 360, 2),
  };
}

/** Positions each glyph in em, from the middle of the first baseline. */
function placeGlyphs(
  lines: ShapedLine[],
  width: number,
  properties: TextProperties,
): PlacedGlyph[] {
  const centerY = properties.curve === 0 ? null : getArcCenterY(lines, properties);
  const placedGlyphs: PlacedGlyph[] = [];
  lines.forEach((line, index) => {
    const left = (width - line.width) * ALIGNMENT_FRACTIONS[properties.align] - width / 2;
    for (const { x, advance, glyphs } of line.clusters) {
      const middle = { x: left + x + advance / 2, y: index * properties.lineSpacing, rotation: 0 };
      const anchor = centerY === null ? middle : bendPoint(middle, centerY, properties.curve);
      const { rotation } = anchor;
      for (const glyph of glyphs) {
        const offset = rotatePoint({ x: glyph.x - advance / 2, y: glyph.y }, rotation);
        placedGlyphs.push({ glyph, x: anchor.x + offset.x, y: anchor.y + offset.y, rotation });
      }
    }
  });
  return placedGlyphs;
}

/** Converts text to glyphs centred on their ink, wrapping baselines longer than `maxWidth`. */
export function layoutText(
  properties: TextProperties,
  fonts: FontSet,
  maxWidth = Infinity,
  cache: ShapingCache = new Map(),
): TextLayout {
  const lines = shapeLines(properties, fonts, maxWidth, cache);
  const width = Math.max(...lines.map(line => line.width));
  const glyphs = placeGlyphs(lines, width, properties);
  const ink = measureInk(glyphs);
  const center = { x: (ink.left + ink.right) / 2, y: (ink.top + ink.bottom) / 2 };
  const toPixels = (length: number) => roundTo(length * properties.fontSize, 2);
  return {
    glyphs: glyphs.map(({ glyph: { part, fontId }, x, y, rotation }) => ({
      glyphId: part.glyphId,
      ...(part.colorHex && { colorHex: part.colorHex }),
      fontId,
      x: toPixels(x - center.x),
      y: toPixels(y - center.y),
      rotation,
    })),
    inkWidth: toPixels(ink.right - ink.left + 2 * properties.outlineWidth),
    inkHeight: toPixels(ink.bottom - ink.top + 2 * properties.outlineWidth),
    advanceWidth: toPixels(width),
    origin: { x: toPixels(-center.x), y: toPixels(-center.y) },
  };
}
