import { getFirstSentence, groupByInitial } from './glossary';

test('terms are sorted and grouped by their initial, with an umlaut under its vowel', () => {
  const terms = ['Umwandlung', 'Bescheid', 'Überbrückung'].map((de) => ({ term: { de } }));

  const groups = groupByInitial(terms, 'de');

  expect(groups).toEqual([
    ['B', [terms[1]]],
    ['U', [terms[2], terms[0]]],
  ]);
});

test.each([
  ['Ein Brief. Er hat eine Frist.', 'Ein Brief.'],
  ['Nur bis zum 25. Geburtstag. Danach nicht.', 'Nur bis zum 25. Geburtstag.'],
  ['Ein einziger Satz.', 'Ein einziger Satz.'],
])('the first sentence of "%s" is "%s"', (text, expected) => {
  expect(getFirstSentence(text)).toBe(expected);
});
