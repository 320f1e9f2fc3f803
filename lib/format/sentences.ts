// Three characters without a digit precede the full stop, which excludes "31. Dezember" and "z. B.".
const SENTENCE_END = /([^\s\d.]{3}\.) (?=[A-ZÄÖÜ])/g;

/** Splits `text` into sentences. A sentence that ends in a number stays joined to the next one. */
export function splitSentences(text: string): string[] {
  return text.replace(SENTENCE_END, '$1\n').split(/\n+/).filter(Boolean);
}
