import createBidi from 'bidi-js';
import type { GlyphRun } from 'fontkit';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { Point } from '../math';
import { listGlyphParts, type FontFace, type GlyphPart } from './fontFace';
import { ARABIC, DEVANAGARI, EMOJI_FONT_ID, listCodePoints, type FontMatch } from './fontFallback';

const MAX_CACHED_RUN_COUNT = 400;

const bidi = createBidi();
const runCaches = new WeakMap<FontFace, Map<string, Cluster[]>>();

type Direction = 'ltr' | 'rtl';

interface ShapingContext {
  graphemeFonts: ReadonlyMap<string, FontMatch | null>;
  letterSpacing: number;
  /** The direction of the paragraph that the line belongs to. */
  direction: Direction;
}

/** An outline at an offset from its cluster's origin. Lengths in this module are in em. */
export interface ShapedGlyph extends Point {
  part: GlyphPart;
  fontId: string;
  font: FontFace;
}

/** A base glyph with its marks, or the parts of an emoji: spaced and rotated as one. */
interface Cluster {
  glyphs: ShapedGlyph[];
  advance: number;
}

export interface ShapedLine {
  /** From left to right, each with its distance `x` from the start of the line. */
  clusters: (Cluster & { x: number })[];
  width: number;
}

/** Consecutive characters with one font and one bidi level. */
interface Run extends FontMatch {
  text: string;
  startIndex: number;
  level: number;
}

export function getParagraphDirection(paragraph: string): Direction {
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

/** Splits `line` into runs, ordered from left to right. */
function splitRuns(line: string, context: ShapingContext): Run[] {
  const embedding = bidi.getEmbeddingLevels(line, context.direction);
  const runs: Run[] = [];
  for (const { segment, index } of graphemeSegments(line)) {
    const match = context.graphemeFonts.get(segment);
    if (!match) {
      continue;
    }
    const level = embedding.levels[index] ?? 0;
    const mirrored = level % 2 === 1 ? bidi.getMirroredCharacter(segment) : null;
    const text = mirrored ?? segment.replace(/[^\S\uFEFF]/, ' ');
    const run = runs.at(-1);
    if (run?.fontId === match.fontId && run.level === level && run.fontId !== EMOJI_FONT_ID) {
      run.text += text;
    } else {
      runs.push({ ...match, text, level, startIndex: index });
    }
  }
  if (runs.every(run => run.level === 0)) {
    return runs;
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  const getVisualIndex = (run: Run) => visualOrder.indexOf(run.startIndex);
  return runs.sort((first, second) => getVisualIndex(first) - getVisualIndex(second));
}

/** Letter spacing would break the strokes that connect the letters of these scripts. */
function isJoinedScript(run: Run): boolean {
  return ARABIC.test(run.text) || DEVANAGARI.test(run.text);
}

function layoutRun(run: Run, direction: Direction, letterSpacing: number): GlyphRun {
  const { font, text } = run;
  if (run.fontId === EMOJI_FONT_ID) {
    // A string loses U+FE0F, which the font's ligatures need. fontkit's types omit glyph arrays.
    const glyphs = listCodePoints(text).map(codePoint => font.glyphForCodePoint(codePoint));
    return font.layout(glyphs as unknown as string);
  }
  const isSpaced = letterSpacing !== 0 && !isJoinedScript(run);
  return font.layout(text, isSpaced ? { liga: false, clig: false } : [], null, null, direction);
}

function shapeRun(run: Run, letterSpacing: number): Cluster[] {
  const { font, fontId } = run;
  const { unitsPerEm } = font;
  const isRtl = run.level % 2 === 1 && fontId !== EMOJI_FONT_ID;
  const { glyphs, positions } = layoutRun(run, isRtl ? 'rtl' : 'ltr', letterSpacing);
  const entries = positions.map((position, index) => ({ position, id: glyphs[index]?.id ?? 0 }));
  const clusters: Cluster[] = [];
  // In logical order a mark follows its base. fontkit returns visual order.
  for (const { id, position } of isRtl ? entries.reverse() : entries) {
    const { xAdvance, xOffset, yOffset } = position;
    const base = xAdvance === 0 ? clusters.at(-1) : undefined;
    const x = (base && !isRtl ? base.advance : 0) + xOffset / unitsPerEm;
    const y = -yOffset / unitsPerEm;
    // Glyph 0 is the font's box for a missing character.
    const parts = id === 0 ? [] : listGlyphParts(font, id);
    const shapedGlyphs = parts.map(part => ({ part, fontId, font, x, y }));
    if (base) {
      base.glyphs.push(...shapedGlyphs);
    } else {
      clusters.push({ glyphs: shapedGlyphs, advance: xAdvance / unitsPerEm });
    }
  }
  return isRtl ? clusters.reverse() : clusters;
}

/** Typing and sliders lay the same words out many times, and shaping is most of the cost. */
function shapeCachedRun(run: Run, letterSpacing: number): Cluster[] {
  const cache = runCaches.get(run.font) ?? new Map<string, Cluster[]>();
  runCaches.set(run.font, cache);
  const key = `${run.level % 2}:${letterSpacing !== 0}:${run.text}`;
  const clusters = cache.get(key) ?? shapeRun(run, letterSpacing);
  if (cache.size >= MAX_CACHED_RUN_COUNT) {
    cache.clear();
  }
  cache.set(key, clusters);
  return clusters;
}

/** Converts one line of text to positioned clusters. */
export function shapeLine(line: string, context: ShapingContext): ShapedLine {
  const clusters: ShapedLine['clusters'] = [];
  let width = 0;
  for (const run of splitRuns(line, context)) {
    const isJoined = isJoinedScript(run);
    shapeCachedRun(run, context.letterSpacing).forEach((cluster, index) => {
      const hasGap = clusters.length > 0 && (index === 0 || !isJoined);
      const x = width + (hasGap ? context.letterSpacing : 0);
      clusters.push({ glyphs: cluster.glyphs, advance: cluster.advance, x });
      width = x + cluster.advance;
    });
  }
  return { clusters, width };
}
