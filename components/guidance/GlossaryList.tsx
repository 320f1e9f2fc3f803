import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { useSearchResults } from '@/hooks/guidance/useSearchResults';
import { useFormat } from '@/hooks/useFormat';
import type { GlossaryTerm } from '@/lib/guidance/types';

import { NoMatchState } from './NoMatchState';

interface Props {
  terms: readonly GlossaryTerm[];
  query: string;
  onSelect: (code: string) => void;
}

export function GlossaryList({ terms, query, onSelect }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const sortedEntries = useMemo(
    () =>
      terms
        .map(({ code, term, definition }) => ({ code, title: term, summary: definition }))
        .sort((first, second) => first.title[language].localeCompare(second.title[language], language)),
    [terms, language],
  );
  const entries = useSearchResults(sortedEntries, query) ?? sortedEntries;

  if (entries.length === 0) {
    return (
      <NoMatchState title={t('guidance.glossary.noMatchTitle')} text={t('guidance.glossary.noMatchText')} />
    );
  }
  return (
    <List>
      {entries.map(({ code, title }) => (
        <ListRow key={code} title={title[language]} onPress={() => onSelect(code)} />
      ))}
    </List>
  );
}
