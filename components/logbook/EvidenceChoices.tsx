import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Stack } from '@/components/ui/Stack';
import { useEntryTexts, useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import type { EvidenceSelection } from '@/hooks/logbook/useEvidence';
import { useVisibleItems } from '@/hooks/useVisibleItems';

/** Lets the user pick which entries about a criterion go into the objection's reasons. */
export function EvidenceChoices({
  criterionNumber,
  selection,
}: {
  criterionNumber: string;
  selection: EvidenceSelection;
}) {
  const { t } = useTranslation();
  const { formatSummary } = useEntryTexts();
  const { formatInstant } = useEntryTimes();
  const { visibleItems, showMore } = useVisibleItems(
    selection.entries.filter((entry) => entry.criterionNumber === criterionNumber),
  );

  if (visibleItems.length === 0) return null;
  return (
    <Stack gap="sm">
      <Note icon="notebook-outline" text={t('logbook.evidence.select')} />
      {visibleItems.map((entry) => (
        <ChoiceCard
          key={entry.id}
          role="checkbox"
          label={
            formatInstant(entry.occurredAt) +
            (entry.visibility === 'private' ? ` · ${t('logbook.marks.private')}` : '')
          }
          description={formatSummary(entry)}
          isSelected={selection.selectedIds.includes(entry.id)}
          onPress={() => selection.toggleEntry(entry.id)}
        />
      ))}
      {showMore && (
        <LinkButton label={t('logbook.showMore')} trailingIcon="chevron-down" onPress={showMore} />
      )}
    </Stack>
  );
}
