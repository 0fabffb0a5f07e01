import type { StockPhoto } from '../../services/api/generatedApi';
import { createSpellingCorrector, tokenizeText } from './wordMatching';

const FIELD_WEIGHTS = { title: 8, tags: 6, category: 2, author: 1 } as const;
const INEXACT_MATCH_FACTOR = 0.5;

function getWordWeights(photo: StockPhoto): Map<string, number> {
  const weights = new Map<string, number>();
  for (const field of ['title', 'tags', 'category', 'author'] as const) {
    for (const word of new Set(tokenizeText(String(photo[field])))) {
      weights.set(word, (weights.get(word) ?? 0) + FIELD_WEIGHTS[field]);
    }
  }
  return weights;
}

function scoreTerm(weights: Map<string, number>, term: string, matchingWords: Set<string>): number {
  let score = 0;
  weights.forEach((weight, word) => {
    if (matchingWords.has(word)) {
      score = Math.max(score, word === term ? weight : weight * INEXACT_MATCH_FACTOR);
    }
  });
  return score;
}

/**
 * Returns a search in which a photo must match every term, best match first. A term matches the
 * words that start with it. Only a term that starts no word is treated as misspelt, so that
 * "moon" does not find "moor", and it is never corrected to an author's name.
 */
export function createPhotoSearch(photos: StockPhoto[]): (query: string) => StockPhoto[] {
  const entries = photos.map(photo => ({ photo, weights: getWordWeights(photo), score: 0 }));
  const weightedWords = entries.flatMap(({ weights }) => [...weights]);
  const allWords = [...new Set(weightedWords.map(([word]) => word))];
  const subjectWords = weightedWords.filter(([, weight]) => weight > FIELD_WEIGHTS.author);
  const correctSpelling = createSpellingCorrector(new Set(subjectWords.map(([word]) => word)));

  return query => {
    let results = [...entries];
    for (const term of tokenizeText(query)) {
      const prefixMatches = allWords.filter(word => word.startsWith(term));
      const words = new Set(prefixMatches.length > 0 ? prefixMatches : correctSpelling(term));
      results = results.flatMap(result => {
        const termScore = scoreTerm(result.weights, term, words);
        return termScore > 0 ? { ...result, score: result.score + termScore } : [];
      });
    }
    return results.sort((first, second) => second.score - first.score).map(({ photo }) => photo);
  };
}
