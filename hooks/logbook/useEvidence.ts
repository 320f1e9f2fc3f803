import { useMemo, useState } from 'react';

import { getBerlinDate } from '@/lib/dates/berlin';
import { formatDate } from '@/lib/format/formatters';
import { toggleValue } from '@/lib/input/toggleValue';
import { filterEntries } from '@/lib/logbook/logbook';
import { isOpenTask } from '@/lib/logbook/tasks';
import type { LogEntry } from '@/lib/logbook/types';

import { useEntryTexts } from './useEntryTexts';
import { useLogbook } from './useLogbook';

function isEvidence(entry: LogEntry): boolean {
  return entry.criterionNumber !== null && !isOpenTask(entry);
}

/** The entries that are tagged with an assessment criterion, newest first. */
export function useEvidence(profileId: string): LogEntry[] {
  const logbook = useLogbook(profileId);
  return useMemo(() => filterEntries(logbook, isEvidence), [logbook]);
}

export interface EvidenceSelection {
  entries: LogEntry[];
  selectedIds: string[];
  toggleEntry: (entryId: string) => void;
  /** The selected entries of a criterion as German lines for a letter, oldest first. */
  formatSelected: (criterionNumber: string) => string;
}

/** Nothing is selected at first: an entry goes to the care fund only when the user picks it. */
export function useEvidenceSelection(profileId: string): EvidenceSelection {
  const entries = useEvidence(profileId);
  const { formatSummary } = useEntryTexts('de');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  return {
    entries,
    selectedIds,
    toggleEntry: (entryId) => setSelectedIds((ids) => toggleValue(ids, entryId)),
    formatSelected: (criterionNumber) =>
      entries
        .filter((entry) => entry.criterionNumber === criterionNumber && selectedIds.includes(entry.id))
        .reverse()
        .map(
          (entry) =>
            `Pflegetagebuch vom ${formatDate(getBerlinDate(entry.occurredAt), 'de', 'numeric')}: ${formatSummary(entry)}`,
        )
        .join('\n'),
  };
}
