import type { LetterContext, LetterTypePublic } from '@/services/api/generated/types.gen';

export interface LetterTypeGroup {
  name: LetterTypePublic['group'] | 'suggested';
  members: LetterTypePublic[];
}

/** Lists each offered type once: the suggestions that are not among `usedTypes`, then the rest by situation. */
export function groupLetterTypes(
  letterTypes: readonly LetterTypePublic[],
  { offeredTypes, suggestedTypes }: Pick<LetterContext, 'offeredTypes' | 'suggestedTypes'>,
  usedTypes: readonly string[],
): LetterTypeGroup[] {
  const groups = new Map<LetterTypeGroup['name'], LetterTypePublic[]>([['suggested', []]]);
  for (const letterType of letterTypes.filter(({ code }) => offeredTypes.includes(code))) {
    const isSuggested = suggestedTypes.includes(letterType.code) && !usedTypes.includes(letterType.code);
    const name = isSuggested ? 'suggested' : letterType.group;
    groups.set(name, [...(groups.get(name) ?? []), letterType]);
  }
  return [...groups]
    .filter(([, members]) => members.length > 0)
    .map(([name, members]) => ({ name, members }));
}
