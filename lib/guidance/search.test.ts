import { readArticles } from '@/test/articles';
import vectors from '@/test/vectors/article-search.json';

import { createSearch } from './search';

const articles = readArticles();
const searchInGerman = createSearch(articles, 'de');
const listSlugs = (query: string) => searchInGerman(query).map((article) => article.slug);

describe.each(['de', 'en'] as const)('with the app in %s', (language) => {
  const search = createSearch(articles, language);

  test.each(vectors.cases)('"$query" finds its article among the first three', ({ query, expectedSlugs }) => {
    const firstSlugs = search(query)
      .slice(0, 3)
      .map((article) => article.slug);

    expect(firstSlugs).toContainEqual(expect.stringMatching(`^(${expectedSlugs.join('|')})$`));
  });

  test('every title finds its own article first', () => {
    const firstSlugs = articles.map((article) => search(article.title[language])[0]?.slug);

    expect(firstSlugs).toEqual(articles.map((article) => article.slug));
  });
});

test.each(['ruecken', 'rucken', ' RÜCKEN? ', 'ru\u0308cken'])(
  '"%s" gives the results of "Rücken"',
  (query) => {
    expect(listSlugs(query)).toEqual(listSlugs('Rücken'));
  },
);

test('the beginning of a word finds the article', () => {
  expect(listSlugs('inkon')[0]).toBe('incontinence');
});

test('a word that occurs only in a body finds its article', () => {
  expect(listSlugs('Franzbranntwein')).toEqual(['preventing-pressure-sores']);
});

test('link targets and placeholders in a body are not searched', () => {
  expect(listSlugs('glossary')).toEqual([]);
});

test('a misspelled phrase of stop words finds its article', () => {
  expect(listSlugs('ich kan nicht mer')[0]).toBe('overload');
});

test('an English question gives the same results whatever the language of the app', () => {
  const query = 'i feel bad about putting her in a home';

  expect(searchInGerman(query)).toEqual(createSearch(articles, 'en')(query));
});

test.each(['', '   ', '?!', '(.*', 'Xylophon', 'meine Mutter hat'])('"%s" finds nothing', (query) => {
  expect(listSlugs(query)).toEqual([]);
});

test('an empty library finds nothing', () => {
  expect(createSearch([], 'de')('Sturz')).toEqual([]);
});

test('an inflected word finds the article of its stem', () => {
  expect(listSlugs('wird immer dünner')[0]).toBe('weight-loss');
});

test.each([
  ['ich will nicht mehr leben', 'overload'],
  ['Selbstmordgedanken', 'overload'],
  ['sie kriegt keine Luft', 'swallowing-problems'],
  ['bewusstlos', 'after-a-fall'],
  ['Papa ist verschwunden', 'restless-nights'],
])('the emergency "%s" finds %s first', (query, expectedSlug) => {
  expect(listSlugs(query)[0]).toBe(expectedSlug);
});
