import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFigureFiller } from '@/hooks/guidance/useFigureFiller';
import { useSearchResults } from '@/hooks/guidance/useSearchResults';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getFirstSentence, groupByInitial } from '@/lib/guidance/glossary';
import type { GlossaryTerm } from '@/lib/guidance/types';

import { NoMatchState } from './NoMatchState';

interface Props {
  terms: readonly GlossaryTerm[];
  query: string;
  onSelect: (code: string) => void;
}

export function GlossaryList({ terms, query, onSelect }: Props) {
  const { t } = useTranslation();
  const { language, localize } = useFormat();
  const fillFigures = useFigureFiller();
  const isLargeText = useIsLargeText();
  const searchableTerms = useMemo(
    () => terms.map((term) => ({ ...term, title: term.term, summary: term.definition })),
    [terms],
  );
  const results = useSearchResults(searchableTerms, query);

  function renderCard(cardTerms: readonly GlossaryTerm[]) {
    // At a large text size, the sentences would leave one term to a screen.
    const hasSentences = results !== null || !isLargeText;
    return (
      <Card isCompact>
        <List>
          {cardTerms.map(({ code, term, definition }) => (
            <ListRow
              key={code}
              title={localize(term)}
              subtitle={hasSentences ? fillFigures(getFirstSentence(localize(definition))) : undefined}
              onPress={() => onSelect(code)}
            />
          ))}
        </List>
      </Card>
    );
  }

  if (results?.length === 0) {
    return (
      <NoMatchState
        title={t('guidance.glossary.noMatchTitle')}
        text={t('guidance.glossary.noMatchText')}
        group="advice"
      />
    );
  }
  if (results) return renderCard(results);
  return groupByInitial(terms, language).map(([initial, groupTerms]) => (
    <Section key={initial} title={initial} gap="sm">
      {renderCard(groupTerms)}
    </Section>
  ));
}
