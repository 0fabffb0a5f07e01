import { isEmojiPresentation } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { TextLayer } from '../../services/api/generatedApi';
import type { FontFace, FontSet, LoadFont } from './fontFace';

export const EMOJI_FONT_ID = 'twemoji';

export const ARABIC = /[\u0600-\u06FF\u0750-\u077F\u08A0-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/;
export const DEVANAGARI = /[\u0900-\u097F]/;
export const KANA = /[\u3040-\u30FF\u31F0-\u31FF\uFF66-\uFF9F]/;
/** Ideographs with their punctuation and the full-width forms. */
export const HAN = /[\u2E80-\u303F\u3200-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{20000}-\u{323AF}]/u;
/** Variation selector 16 and the keycap. */
const EMOJI_SEQUENCE = /\uFE0F|\u20E3/;
/** White space and format characters, which need no glyph. */
const INVISIBLE = /[\s\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u206F]|[\uFE00-\uFE0F]/g;

/** The fonts to try, in order. The patterns keep the large files from being loaded in vain. */
const FALLBACKS: [pattern: RegExp, fontId: string][] = [
  [ARABIC, 'noto-sans-arabic'],
  [/[\u0590-\u05FF\uFB1D-\uFB4F]/, 'heebo'],
  [DEVANAGARI, 'noto-sans-devanagari'],
  [/[\u0E00-\u0E7F]/, 'noto-sans-thai'],
  [/[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7AF]/, 'noto-sans-kr'],
  [KANA, 'noto-sans-jp'],
  [HAN, 'noto-sans-sc'],
  [HAN, 'noto-sans-jp'],
  [/./, 'noto-sans'],
  [/[\u2100-\u2BFF\u{1F000}-\u{1FAFF}]/u, EMOJI_FONT_ID],
  // Arrows, stars, notes and geometric shapes.
  [/[\u2190-\u27BF]/, 'noto-sans-jp'],
];

export type TextSource = Pick<TextLayer, 'text' | 'fontId'>;

export interface FontMatch {
  fontId: string;
  font: FontFace;
}

export function listCodePoints(text: string): number[] {
  return Array.from(text, character => character.codePointAt(0) ?? 0);
}

export function isEmoji(grapheme: string): boolean {
  return EMOJI_SEQUENCE.test(grapheme) || listCodePoints(grapheme).some(isEmojiPresentation);
}

function listCandidateFontIds(grapheme: string, { text, fontId }: TextSource): string[] {
  // Japanese and Chinese share code points but draw them differently.
  const isKanji = HAN.test(grapheme) && KANA.test(text);
  return [
    ...(isEmoji(grapheme) ? [EMOJI_FONT_ID] : []),
    fontId,
    ...(isKanji ? ['noto-sans-jp'] : []),
    ...FALLBACKS.filter(([pattern]) => pattern.test(grapheme)).map(([, id]) => id),
  ];
}

function hasGrapheme(font: FontFace, grapheme: string): boolean {
  const codePoints = listCodePoints(grapheme.replace(INVISIBLE, ''));
  return codePoints.every(codePoint => font.hasGlyphForCodePoint(codePoint));
}

function findGraphemeFont(grapheme: string, source: TextSource, fonts: FontSet): FontMatch | null {
  for (const fontId of listCandidateFontIds(grapheme, source)) {
    const font = fonts.get(fontId);
    if (font && hasGrapheme(font, grapheme)) {
      return { fontId, font };
    }
  }
  return null;
}

/** Maps each grapheme of the text to the font that draws it, or to null if no font has it. */
export function matchGraphemeFonts(
  source: TextSource,
  fonts: FontSet,
): Map<string, FontMatch | null> {
  const graphemes = [...new Set(splitGraphemes(source.text))];
  return new Map(graphemes.map(grapheme => [grapheme, findGraphemeFont(grapheme, source, fonts)]));
}

/** Loads the font of `source` and only those fallbacks that its text needs. */
export async function loadTextFonts(source: TextSource, loadFont: LoadFont): Promise<FontSet> {
  const fonts = new Map([[source.fontId, await loadFont(source.fontId)]]);
  for (const grapheme of new Set(splitGraphemes(source.text))) {
    for (const fontId of listCandidateFontIds(grapheme, source)) {
      const font = fonts.get(fontId) ?? (await loadFont(fontId));
      fonts.set(fontId, font);
      if (hasGrapheme(font, grapheme)) {
        break;
      }
    }
  }
  return fonts;
}

/** Lists the graphemes that no font has. Layout leaves them out. */
export function listMissingCharacters(source: TextSource, fonts: FontSet): string[] {
  const matches = [...matchGraphemeFonts(source, fonts)];
  return matches.filter(([, match]) => !match).map(([grapheme]) => grapheme);
}
