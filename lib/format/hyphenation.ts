import { COMPOUND_PARTS } from './compoundParts';

const SOFT_HYPHEN = '\u00AD';
const ZERO_WIDTH_SPACE = '\u200B';
const ADDRESS = /@|:\/\/|www\./;
const MIN_FRAGMENT_LENGTH = 4;
const WORD = /[a-zäöüß]{9,}/gi;
const COMPOUND_PART = new RegExp(
  [...COMPOUND_PARTS].sort((first, second) => second.length - first.length).join('|'),
  'gi',
);
// Only suffixes whose syllable is certain. The general rule needs the morphemes: it yields "Widersp-ruch".
const SUFFIX_SYLLABLE = /(?:sch|c[hk]|[b-df-hj-np-tv-z])(?:ung|ig|isch|ier)|lich|keit|heit|tion|ness|ment/gi;

const hyphenatedWords = new Map<string, string>();

function splitBefore(word: string, pattern: RegExp): string[] {
  const fragments: string[] = [];
  let startIndex = 0;
  for (const { index } of word.matchAll(pattern)) {
    if (Math.min(index - startIndex, word.length - index) < MIN_FRAGMENT_LENGTH) continue;
    fragments.push(word.slice(startIndex, index));
    startIndex = index;
  }
  return [...fragments, word.slice(startIndex)];
}

function hyphenateWord(word: string, maxLength: number): string {
  const cacheKey = `${maxLength}:${word}`;
  let hyphenatedWord = hyphenatedWords.get(cacheKey);
  if (hyphenatedWord === undefined) {
    hyphenatedWord = splitBefore(word, COMPOUND_PART)
      .flatMap((part) => (part.length > maxLength ? splitBefore(part, SUFFIX_SYLLABLE) : part))
      .join(SOFT_HYPHEN);
    hyphenatedWords.set(cacheKey, hyphenatedWord);
  }
  return hyphenatedWord;
}

/**
 * Inserts soft hyphens into each word of more than `maxLength` letters: between the parts of a compound, and
 * before the suffixes of a part that is still too long. An e-mail or web address may break at its punctuation instead,
 * because a hyphen would read as part of it.
 */
export function hyphenateText(text: string, maxLength: number): string {
  return text.replace(/\S+/g, (token) => {
    if (token.length <= maxLength) return token;
    if (ADDRESS.test(token)) return token.replace(/\b(?=[@./]\w)/g, ZERO_WIDTH_SPACE);
    return token.replace(WORD, (word) => (word.length > maxLength ? hyphenateWord(word, maxLength) : word));
  });
}
