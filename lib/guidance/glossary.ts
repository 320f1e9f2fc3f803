import type { Language } from '@/lib/format/formatters';
import { foldText } from '@/lib/input/foldText';

import type { GlossaryTerm } from './types';

/** Sorts `terms` alphabetically and groups them by their first letter, with `Ü` under `U`. */
export function groupByInitial(
  terms: readonly GlossaryTerm[],
  language: Language,
): [initial: string, terms: GlossaryTerm[]][] {
  const sortedTerms = [...terms].sort((first, second) =>
    first.term[language].localeCompare(second.term[language], language),
  );
  const groups = new Map<string, GlossaryTerm[]>();
  for (const term of sortedTerms) {
    const initial = foldText(term.term[language]).charAt(0).toUpperCase();
    groups.set(initial, [...(groups.get(initial) ?? []), term]);
  }
  return [...groups];
}

/** A full stop after a number or a placeholder may mark a German ordinal, so it ends no sentence. */
export function getFirstSentence(text: string): string {
  return /^.*?[^\d}]\.(?= )/.exec(text)?.[0] ?? text;
}
