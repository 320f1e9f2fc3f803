import type { Language } from '@/lib/format/formatters';
import type { LocalizedText } from '@/services/api/generated/types.gen';

import { detectLanguage, getSpellingKey, removeStopWords, splitWords } from './searchWords';
import { createVocabulary } from './vocabulary';

export const MAX_QUERY_LENGTH = 100;

const LANGUAGES: readonly Language[] = ['de', 'en'];
const FIELD_WEIGHTS = { title: 3, keywords: 2.5, summary: 1 };
const BODY_WEIGHT = 0.6;
/** The fund writes in German, so its terms must be found by an English query too. */
const OTHER_LANGUAGE_FACTOR = 0.5;
const PHRASE_SCORE = 12;
/** Results below this share of the best score are left out. */
const MIN_RELATIVE_SCORE = 0.3;
const LINK_TARGET_OR_PLACEHOLDER_PATTERN = /\]\(.*?\)|\{\{.*?\}\}/g;

export interface Searchable {
  title: LocalizedText;
  summary?: LocalizedText;
  /** Separated by commas. */
  keywords?: LocalizedText;
  /** Only whole, correctly spelled words of a body match. */
  bodyMarkdown?: LocalizedText;
}

type Scores<Item> = Map<Item, number>;
type Search<Item> = (query: string) => Item[];

function keepHighestScore<Item>(scores: Scores<Item>, item: Item, score: number): Scores<Item> {
  return scores.set(item, Math.max(scores.get(item) ?? 0, score));
}

/** Returns a function that scores the items whose texts in `language` contain a word or a similar one. */
function createWordScorer<Item extends Searchable>(
  items: readonly Item[],
  language: Language,
): (queryWord: string) => Scores<Item> {
  const weightsByWord = new Map<string, Scores<Item>>();
  for (const item of items) {
    for (const field of ['title', 'keywords', 'summary'] as const) {
      for (const word of removeStopWords(splitWords(item[field]?.[language] ?? ''))) {
        const weights = weightsByWord.get(word) ?? new Map<Item, number>();
        weightsByWord.set(word, keepHighestScore(weights, item, FIELD_WEIGHTS[field]));
      }
    }
  }
  const findSimilarWords = createVocabulary([...weightsByWord.keys()]);
  const bodies = items.map((item) => {
    const text = item.bodyMarkdown?.[language].replace(LINK_TARGET_OR_PLACEHOLDER_PATTERN, ' ') ?? '';
    return { item, words: new Set(splitWords(text)) };
  });

  return (queryWord) => {
    const scores: Scores<Item> = new Map();
    for (const [word, similarity] of findSimilarWords(queryWord)) {
      for (const [item, weight] of weightsByWord.get(word) ?? []) {
        keepHighestScore(scores, item, similarity * weight);
      }
    }
    // A word that few items contain says more about the subject.
    const getRarity = (itemCount: number) => Math.log(1 + items.length / itemCount);
    const rarity = getRarity(scores.size);
    for (const [item, score] of scores) scores.set(item, score * rarity);

    const matchingBodies = bodies.filter(({ words }) => words.has(queryWord));
    for (const { item } of matchingBodies) {
      keepHighestScore(scores, item, BODY_WEIGHT * getRarity(matchingBodies.length));
    }
    return scores;
  };
}

function joinSpellingKeys(words: readonly string[]): string {
  return ` ${words.map(getSpellingKey).join(' ')}`;
}

/** Keywords of several words, such as "ich kann nicht mehr", which may consist of stop words alone. */
function listPhrases({ keywords }: Searchable): string[] {
  return Object.values(keywords ?? {})
    .flatMap((text) => text.split(','))
    .map(splitWords)
    .filter((words) => words.length > 1)
    .map((words) => `${joinSpellingKeys(words)} `);
}

function hasPhrase(phrases: readonly string[], query: string): boolean {
  return phrases.some((phrase) => phrase.startsWith(query) || `${query} `.includes(phrase));
}

function createIndexedSearch<Item extends Searchable>(
  items: readonly Item[],
  appLanguage: Language,
): Search<Item> {
  const scorers = LANGUAGES.map((language) => ({ language, scoreWord: createWordScorer(items, language) }));
  const entries = items.map((item) => ({ item, phrases: listPhrases(item) }));

  function scoreInBothLanguages(queryWord: string, queryLanguage: Language): Scores<Item> {
    const scores: Scores<Item> = new Map();
    for (const { language, scoreWord } of scorers) {
      const factor = language === queryLanguage ? 1 : OTHER_LANGUAGE_FACTOR;
      for (const [item, score] of scoreWord(queryWord)) keepHighestScore(scores, item, score * factor);
    }
    return scores;
  }

  return (query) => {
    const queryWords = splitWords(query.slice(0, MAX_QUERY_LENGTH));
    const queryLanguage = detectLanguage(queryWords, appLanguage);
    // A lone stop word may be the beginning of another word, as "wi" and "wie" are of "wiegen".
    const subjectWords = queryWords.length === 1 ? queryWords : removeStopWords(queryWords);
    const wordScores = [...new Set(subjectWords)].map((word) => scoreInBothLanguages(word, queryLanguage));
    const queryPhrase = joinSpellingKeys(queryWords);
    const results = entries.map(({ item, phrases }) => {
      const phraseScore = queryWords.length > 1 && hasPhrase(phrases, queryPhrase) ? PHRASE_SCORE : 0;
      return { item, score: wordScores.reduce((sum, scores) => sum + (scores.get(item) ?? 0), phraseScore) };
    });
    const minScore = MIN_RELATIVE_SCORE * Math.max(...results.map(({ score }) => score));
    return results
      .filter(({ score }) => score > 0 && score >= minScore)
      .sort((first, second) => second.score - first.score)
      .map(({ item }) => item);
  };
}

/** Returns a search that lists the best match first. Its first call indexes `items`. */
export function createSearch<Item extends Searchable>(
  items: readonly Item[],
  appLanguage: Language,
): Search<Item> {
  let search: Search<Item> | undefined;
  return (query) => (search ??= createIndexedSearch(items, appLanguage))(query);
}
