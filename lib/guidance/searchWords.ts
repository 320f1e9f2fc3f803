import type { Language } from '@/lib/format/formatters';
import { foldText } from '@/lib/input/foldText';

export function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Returns a key that the usual misspellings of `word` share: doubled letters, a silent h, ie and ck. */
export function getSpellingKey(word: string): string {
  return word
    .replaceAll('ck', 'k')
    .replaceAll('ie', 'i')
    .replace(/([aeiou])h(?![aeiou])/g, '$1')
    .replace(/([a-z])\1+/g, '$1');
}

function createWordSet(text: string): Set<string> {
  return new Set(splitWords(text));
}

/** Words that say nothing about the subject, including the names of the person in care. */
const STOP_WORDS: Record<Language, Set<string>> = {
  de: createWordSet(`
    aber als am an auch auf aus bei beim bin bis da das dass dem den der des die ein eine einem einen einer er es
    für habe haben hat ich ihm ihn ihr ihre im immer in ist kann kein keine macht mal man mehr mein meine meinem
    meinen meiner mich mir mit muss nach nicht nichts noch nun nur oder schon sehr sein seit sich sie sind so soll
    tun um und vom von vor wann warum was wenn wer wie will wir wird wo zu zum zur
    bekomme bekommt brauche braucht dauernd ganz geht gibt heute jemand keinen kommt können kriegt morgen oft
    plötzlich hab hatte sagt ständig total uns unser unsere viel werden wieder
    mama mutter mutti papa vater vati oma opa mann frau
  `),
  en: createWordSet(`
    a about am an and any anything are at be can can't do does doesn't don't for from has have he her him his how
    i I'm if in is it keeps me more my no not of on or she should someone something the they things to we what when
    who why will with won't you your
    mum mom mother dad father grandma grandpa husband wife
  `),
};

export function removeStopWords(words: readonly string[]): string[] {
  return words.filter((word) => !STOP_WORDS.de.has(word) && !STOP_WORDS.en.has(word));
}

/** Returns the language with more stop words among `words`, or `defaultLanguage` on a tie. */
export function detectLanguage(words: readonly string[], defaultLanguage: Language): Language {
  const countStopWords = (language: Language) =>
    words.filter((word) => STOP_WORDS[language].has(word)).length;
  const difference = countStopWords('de') - countStopWords('en');
  if (difference === 0) return defaultLanguage;
  return difference > 0 ? 'de' : 'en';
}
