import Fuse from 'fuse.js';
import type { StockPhoto } from '../../services/api/generatedApi';

const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'in', 'of', 'on', 'photo', 'the', 'with']);
const MIN_FUZZY_TERM_LENGTH = 4;
const MAX_FUZZY_LENGTH_DIFFERENCE = 2;
/** The share of a term's letters that may be wrong. */
const FUZZY_THRESHOLD = 0.4;
const FIELD_WEIGHTS = { title: 4, tags: 3, category: 1, author: 1 } as const;
const INEXACT_MATCH_FACTOR = 0.5;

type SearchPhotos = (query: string) => StockPhoto[];

/** Returns lower-case words without accents, stop words or plural endings. */
function tokenizeText(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@“”]+/)
    .map(word => word.replace(/(ch|sh|ss|x)es$/, '$1').replace(/(..[^s])s$/, '$1'))
    .filter(word => word !== '' && !STOP_WORDS.has(word));
}

function getWordWeights(photo: StockPhoto): Map<string, number> {
  const weights = new Map<string, number>();
  for (const field of ['title', 'tags', 'category', 'author'] as const) {
    for (const word of tokenizeText(String(photo[field]))) {
      weights.set(word, (weights.get(word) ?? 0) + FIELD_WEIGHTS[field]);
    }
  }
  return weights;
}

/**
 * Returns a search in which a photo must match every term, best match first. A term matches the
 * words that start with it; only a term that starts no word is treated as a typing error, so that
 * "moon" does not find "moor".
 */
export function createPhotoSearch(photos: StockPhoto[]): SearchPhotos {
  const entries = photos.map(photo => ({ photo, weights: getWordWeights(photo) }));
  const vocabulary = [...new Set(entries.flatMap(({ weights }) => [...weights.keys()]))];
  const fuse = new Fuse(vocabulary, {
    includeScore: true,
    threshold: FUZZY_THRESHOLD,
    distance: 10,
  });

  function findWords(term: string): string[] {
    const prefixMatches = vocabulary.filter(word => word.startsWith(term));
    if (prefixMatches.length > 0 || term.length < MIN_FUZZY_TERM_LENGTH) {
      return prefixMatches;
    }
    // Fuse counts two swapped letters as two errors, which would rank other words first.
    const swapMatches = listTranspositions(term).filter(word => vocabulary.includes(word));
    if (swapMatches.length > 0) {
      return swapMatches;
    }
    const matches = fuse
      .search(term)
      .filter(({ item }) => Math.abs(item.length - term.length) <= MAX_FUZZY_LENGTH_DIFFERENCE);
    return matches.filter(({ score }) => score === matches[0]?.score).map(({ item }) => item);
  }

  return query => {
    let results = entries.map(entry => ({ ...entry, score: 0 }));
    for (const term of tokenizeText(query)) {
      const words = findWords(term);
      results = results.flatMap(result => {
        const termScore = Math.max(
          ...words.map(
            word => (result.weights.get(word) ?? 0) * (word === term ? 1 : INEXACT_MATCH_FACTOR),
          ),
        );
        return termScore > 0 ? { ...result, score: result.score + termScore } : [];
      });
    }
    return results.sort((first, second) => second.score - first.score).map(({ photo }) => photo);
  };
}

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_value, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}
