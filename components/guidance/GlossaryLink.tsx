import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/ui/LinkButton';
import { useGlossaryTerm } from '@/hooks/guidance/useLibrary';

import { GlossarySheet } from './GlossarySheet';

/** Explains one of the fund's terms in a sheet. It renders nothing if the glossary lacks `code`. */
export function GlossaryLink({ code }: { code: string }) {
  const { t } = useTranslation();
  const term = useGlossaryTerm(code);
  const [isOpen, setIsOpen] = useState(false);
  if (!term) return null;

  // The fund's letters use the German term, whatever the app's language.
  const label = t('guidance.glossary.link', { term: term.term.de });
  return (
    <>
      <LinkButton icon="help-circle-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <GlossarySheet code={code} onClose={() => setIsOpen(false)} />}
    </>
  );
}
