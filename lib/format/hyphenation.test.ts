import { hyphenateText } from './hyphenation';

const showBreaks = (text: string, maxLength: number) =>
  hyphenateText(text, maxLength).replaceAll('\u00AD', '|');

test.each([
  ['Pflegeunterstützungsgeld', 'Pflege|unterstützungs|geld'],
  ['Rechtsbehelfsbelehrung', 'Rechts|behelfs|belehrung'],
  ['Verhinderungspflege', 'Verhinderungs|pflege'],
  ['Widerspruchsfrist', 'Wider|spruchs|frist'],
])('%s breaks between the parts of the compound', (word, expected) => {
  expect(showBreaks(word, 14)).toBe(expected);
});

test('a part that is still too long breaks before its suffix', () => {
  expect(showBreaks('Verhinderungspflege', 10)).toBe('Verhinde|rungs|pflege');
});

test('words that fit are unchanged', () => {
  expect(showBreaks('Die Pflegekasse zahlt Verhinderungspflege.', 14)).toBe(
    'Die Pflegekasse zahlt Verhinderungs|pflege.',
  );
});

test('an address breaks at its punctuation, without a hyphen', () => {
  expect(hyphenateText('pflegeberatung@example.org', 10)).toBe('pflegeberatung\u200B@example\u200B.org');
});
