import { foldText } from '@/lib/input/foldText';

/** Words that say nothing about the subject, including the names of the person in care. */
const STOP_WORDS = new Set(
  splitWords(`
    aber als am an auch auf aus bei beim bin bis da das dass dem den der des die ein eine einem einen einer er es
    für habe haben hat ich ihm ihn ihr ihre im immer in ist kann kein keine macht man mehr mein meine meinem meinen
    meiner mich mir mit muss nach nicht nichts noch nun nur oder schon sehr sein sich sie sind so soll tun um und
    vom von vor wann warum was wenn wer wie will wir wird wo zu zum zur
    bekomme bekommt brauche braucht dauernd ganz geht gibt heute keinen kommt können kriegt morgen oft plötzlich
    hab hatte sagt ständig total uns unser unsere viel werden wieder
    mama mutter mutti papa vater vati oma opa mann frau
    a about am an and any are at be can do does for from has have he her him his how i if in is it keeps me more my
    no not of on or s she should t the they to we what when who why will with won you your
    mum mom mother dad father grandma grandpa husband wife
  `),
);

export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

export function removeStopWords(words: readonly string[]): string[] {
  return words.filter((word) => !STOP_WORDS.has(word));
}
