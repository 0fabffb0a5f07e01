import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { HAN, isEmoji, KANA } from './fontFallback';

/** A line never starts with a space or with closing punctuation. */
const NO_BREAK_BEFORE = /^[ ,.!?:;)、。，．！？：；）」』ー]/;

interface WrapOptions {
  maxWidth: number;
  /** The gap between two pieces of one line. */
  letterSpacing: number;
  /** Whether a word wider than `maxWidth` is split between graphemes. */
  canSplitWords: boolean;
  measureText: (text: string) => number;
}

function isBreakableSymbol(grapheme: string): boolean {
  return HAN.test(grapheme) || KANA.test(grapheme) || isEmoji(grapheme);
}

/** Splits at each line-break opportunity. A word keeps its trailing spaces. */
function splitWords(paragraph: string): string[] {
  const words: string[] = [];
  let word = '';
  let previous = '';
  for (const grapheme of splitGraphemes(paragraph)) {
    const canBreak = previous === ' ' || previous === '-' || isBreakableSymbol(previous);
    if (canBreak && word.trim() && !NO_BREAK_BEFORE.test(grapheme)) {
      words.push(word);
      word = '';
    }
    word += grapheme;
    previous = grapheme;
  }
  return [...words, word];
}

/** Fills each line with as many words as fit in `maxWidth`. */
export function wrapParagraph(paragraph: string, options: WrapOptions): string[] {
  const { maxWidth, letterSpacing, canSplitWords, measureText } = options;
  if (measureText(paragraph.trimEnd()) <= maxWidth) {
    return [paragraph.trimEnd()];
  }
  const pieces = splitWords(paragraph).flatMap(word =>
    canSplitWords && measureText(word.trimEnd()) > maxWidth ? [...splitGraphemes(word)] : word,
  );
  const lines: string[] = [];
  let line = '';
  let width = 0;
  for (const piece of pieces) {
    if (line && piece.trim() && width + measureText(piece.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      width = 0;
    }
    line += piece;
    width += measureText(piece) + letterSpacing;
  }
  return [...lines, line.trimEnd()];
}
