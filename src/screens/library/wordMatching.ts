import Fuse from 'fuse.js';

const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'in', 'of', 'on', 'photo', 'the', 'with']);
const MIN_FUZZY_TERM_LENGTH = 4;
/** The share of a term's letters that may be wrong. */
const FUZZY_THRESHOLD = 0.25;

function removePluralEnding(word: string): string {
  return word
    .replace(/(..)ies$/, '$1y')
    .replace(/(ch|sh|ss|x)es$/, '$1')
    .replace(/(..[^s])s$/, '$1');
}

/** Returns lower-case words without accents, stop words or plural endings. */
export function tokenizeText(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@“”]+/)
    .map(removePluralEnding)
    .filter(word => word !== '' && !STOP_WORDS.has(word));
}

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_value, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

/** Returns a function that lists the words of `vocabulary` that a misspelt term could mean. */
export function createSpellingCorrector(vocabulary: Set<string>): (term: string) => string[] {
  const fuse = new Fuse([...vocabulary], { threshold: FUZZY_THRESHOLD, ignoreLocation: true });
  return term => {
    if (term.length < MIN_FUZZY_TERM_LENGTH) {
      return [];
    }
    // Fuse counts two swapped letters as two errors, and it matches parts of longer words.
    const transpositions = listTranspositions(term).filter(word => vocabulary.has(word));
    const similarWords = fuse
      .search(term)
      .map(({ item }) => item)
      .filter(word => word[0] === term[0] && Math.abs(word.length - term.length) <= 1);
    return [...transpositions, ...similarWords];
  };
}
