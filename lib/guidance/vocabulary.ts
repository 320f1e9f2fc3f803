import Fuse from 'fuse.js';

import { getSpellingKey } from './searchWords';

const MIN_INFIX_LENGTH = 4;
const MIN_FUZZY_LENGTH = 5;
const MAX_ENDING_LENGTH = 2;
/** Two typing errors need a word of eight letters. */
const FUSE_OPTIONS = { threshold: 0.26, distance: 10, includeScore: true, isCaseSensitive: true };

const SIMILARITY = { equal: 1, misspelling: 0.9, prefix: 0.8, compoundPart: 0.6, typingError: 0.7 };

/** Maps each similar word to its similarity, from 0 to 1. */
export type FindSimilarWords = (queryWord: string) => Map<string, number>;

function isInflectionOf(stem: string, word: string): boolean {
  return (
    stem.length >= MIN_INFIX_LENGTH && word.length <= stem.length + MAX_ENDING_LENGTH && word.startsWith(stem)
  );
}

function getLiteralSimilarity(word: string, queryWord: string): number {
  if (word === queryWord) return SIMILARITY.equal;
  if (word.startsWith(queryWord)) return SIMILARITY.prefix;
  if (isInflectionOf(word, queryWord)) return SIMILARITY.prefix;
  if (queryWord.length >= MIN_INFIX_LENGTH && word.includes(queryWord)) return SIMILARITY.compoundPart;
  // The more of a typed compound a word covers, the more it says about its subject.
  return word.length >= MIN_FUZZY_LENGTH && queryWord.includes(word) ? word.length / queryWord.length : 0;
}

/**
 * Returns a lookup over `words` that accepts beginnings, parts of compounds and typing errors.
 * Fuse compares only words with the same first letter, which keeps a keystroke within one frame.
 */
export function createVocabulary(words: readonly string[]): FindSimilarWords {
  const entries = words.map((word) => ({ word, spellingKey: getSpellingKey(word) }));
  const fuseByInitial = new Map<string, Fuse<string>>();

  function getFuse(initial: string): Fuse<string> {
    const fuse =
      fuseByInitial.get(initial) ??
      new Fuse(
        words.filter((word) => word.startsWith(initial)),
        FUSE_OPTIONS,
      );
    fuseByInitial.set(initial, fuse);
    return fuse;
  }

  return (queryWord) => {
    const similarities = new Map<string, number>();
    const queryKey = getSpellingKey(queryWord);
    for (const { word, spellingKey } of entries) {
      const similarity = Math.max(
        getLiteralSimilarity(word, queryWord),
        spellingKey === queryKey ? SIMILARITY.misspelling : 0,
      );
      if (similarity > 0) similarities.set(word, similarity);
    }
    // Guessing at typing errors in a known word would add unrelated ones, such as "choosing" for "choking".
    const isKnownWord = Math.max(...similarities.values()) >= SIMILARITY.misspelling;
    if (isKnownWord || queryWord.length < MIN_FUZZY_LENGTH) return similarities;

    for (const { item, score = 0 } of getFuse(queryWord.charAt(0)).search(queryWord)) {
      similarities.set(item, Math.max(similarities.get(item) ?? 0, SIMILARITY.typingError * (1 - score)));
    }
    return similarities;
  };
}
