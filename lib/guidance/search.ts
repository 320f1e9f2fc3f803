import type { LocalizedText } from '@/services/api/generated/types.gen';

import { removeStopWords, splitWords } from './searchWords';
import { createVocabulary } from './vocabulary';

export const MAX_QUERY_LENGTH = 100;

const FIELD_WEIGHTS = { title: 3, keywords: 2.5, summary: 1 };
/** The fund writes in German, so its terms must be found in the English app too. */
const OTHER_LANGUAGE_FACTOR = 0.5;
const PHRASE_SCORE = 12;
/** Results below this share of the best score are left out. */
const MIN_RELATIVE_SCORE = 0.3;

type Language = keyof LocalizedText;

export interface Searchable {
  title: LocalizedText;
  summary?: LocalizedText;
  /** Separated by commas. */
  keywords?: LocalizedText;
}

type Scores<Item> = Map<Item, number>;

/** Maps each word to the items that contain it, with the weight of its best field. */
function indexWords<Item extends Searchable>(items: readonly Item[], language: Language) {
  const weightsByWord = new Map<string, Scores<Item>>();
  for (const item of items) {
    for (const field of ['title', 'keywords', 'summary'] as const) {
      for (const [textLanguage, text] of Object.entries(item[field] ?? {})) {
        const weight = FIELD_WEIGHTS[field] * (textLanguage === language ? 1 : OTHER_LANGUAGE_FACTOR);
        for (const word of removeStopWords(splitWords(text))) {
          const weights = weightsByWord.get(word) ?? new Map<Item, number>();
          weightsByWord.set(word, weights.set(item, Math.max(weights.get(item) ?? 0, weight)));
        }
      }
    }
  }
  return weightsByWord;
}

/** Keywords of several words, such as "ich kann nicht mehr", which may consist of stop words alone. */
function listPhrases({ keywords }: Searchable): string[] {
  return Object.values(keywords ?? {})
    .flatMap((text) => text.split(','))
    .map(splitWords)
    .filter((words) => words.length > 1)
    .map((words) => ` ${words.join(' ')} `);
}

function hasPhrase(phrases: readonly string[], queryWords: readonly string[]): boolean {
  if (queryWords.length < 2) return false;
  const query = ` ${queryWords.join(' ')}`;
  return phrases.some((phrase) => phrase.startsWith(query) || `${query} `.includes(phrase));
}

/** Indexes `items` once and returns a search that lists the best match first. */
export function createSearch<Item extends Searchable>(
  items: readonly Item[],
  language: Language,
): (query: string) => Item[] {
  const weightsByWord = indexWords(items, language);
  const findSimilarWords = createVocabulary([...weightsByWord.keys()]);
  const entries = items.map((item) => ({ item, phrases: listPhrases(item) }));

  function scoreWord(queryWord: string): Scores<Item> {
    const scores: Scores<Item> = new Map();
    for (const [word, similarity] of findSimilarWords(queryWord)) {
      for (const [item, weight] of weightsByWord.get(word) ?? []) {
        scores.set(item, Math.max(scores.get(item) ?? 0, similarity * weight));
      }
    }
    // A word that few items contain says more about the subject.
    const rarity = Math.log(1 + items.length / scores.size);
    return new Map([...scores].map(([item, score]) => [item, score * rarity]));
  }

  return (query) => {
    const queryWords = splitWords(query.slice(0, MAX_QUERY_LENGTH));
    const subjectWords = removeStopWords(queryWords);
    // A lone stop word may be the beginning of another word, as "wi" and "wie" are of "wiegen".
    const wordScores = [...new Set(queryWords.length === 1 ? queryWords : subjectWords)].map(scoreWord);
    const results = entries.map(({ item, phrases }) => {
      const phraseScore = hasPhrase(phrases, queryWords) ? PHRASE_SCORE : 0;
      return { item, score: wordScores.reduce((sum, scores) => sum + (scores.get(item) ?? 0), phraseScore) };
    });
    const minScore = MIN_RELATIVE_SCORE * Math.max(...results.map(({ score }) => score));
    return results
      .filter(({ score }) => score > 0 && score >= minScore)
      .sort((first, second) => second.score - first.score)
      .map(({ item }) => item);
  };
}
