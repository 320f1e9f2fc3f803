import { splitSentences } from './sentences';

test('splits a text after each sentence', () => {
  expect(splitSentences('Höchstens 8 Wochen im Jahr. Übrig bleibt nichts.')).toEqual([
    'Höchstens 8 Wochen im Jahr.',
    'Übrig bleibt nichts.',
  ]);
});

test.each(['Nur bis zum 25. Geburtstag.', 'Hilfe, z. B. Putzen.', 'Siehe § 40 Abs. 1 SGB XI.'])(
  'does not split "%s"',
  (text) => {
    expect(splitSentences(text)).toEqual([text]);
  },
);
