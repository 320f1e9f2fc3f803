import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { GlossaryList } from '@/components/guidance/GlossaryList';
import { GlossarySheet } from '@/components/guidance/GlossarySheet';
import { SearchBox } from '@/components/guidance/SearchBox';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useGlossaryTerms } from '@/hooks/guidance/useLibrary';

export function GlossaryScreen({ route }: ScreenProps<'Glossary'>) {
  const { t } = useTranslation();
  const termsQuery = useGlossaryTerms();
  const [query, setQuery] = useState('');
  const [selectedCode, setSelectedCode] = useState(route.params?.code);

  function selectTerm(code: string): void {
    Keyboard.dismiss();
    setSelectedCode(code);
  }

  return (
    <Screen title={t('guidance.glossary.title')} isRefreshable>
      <SearchBox label={t('guidance.glossary.search')} query={query} onChange={setQuery} />
      <QueryBoundary query={termsQuery}>
        {(terms) => <GlossaryList terms={terms} query={query} onSelect={selectTerm} />}
      </QueryBoundary>
      {selectedCode && (
        <GlossarySheet
          code={selectedCode}
          hasGlossaryLink={false}
          onClose={() => setSelectedCode(undefined)}
        />
      )}
    </Screen>
  );
}
