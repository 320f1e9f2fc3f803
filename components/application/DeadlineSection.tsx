import { type ReactNode, useState } from 'react';

import type { Badge } from '@/components/ui/IconBadge';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useWording } from '@/hooks/application/useWording';
import type { DeadlineEntry, DeadlineKind } from '@/lib/application/deadlineEntries';
import { describeDueDate } from '@/lib/application/explanations';

import { ExplanationSheet } from './ExplanationSheet';

const BADGES: Record<DeadlineKind, Badge> = {
  benefitStart: { icon: 'hand-coin-outline', tint: 'primary' },
  latePayment: { icon: 'cash-clock', tint: 'primary' },
  assessment: { icon: 'account-clock-outline', tint: 'visit' },
  assessorList: { icon: 'account-search-outline', tint: 'visit' },
  decision: { icon: 'email-outline', tint: 'note' },
  inactivityAction: { icon: 'timer-sand', tint: 'note' },
  objection: { icon: 'calendar-clock-outline', tint: 'task' },
  courtAction: { icon: 'gavel', tint: 'task' },
  levelEnd: { icon: 'calendar-end-outline', tint: 'task' },
};

export function DeadlineSection({ entries, lastRow }: { entries: DeadlineEntry[]; lastRow?: ReactNode }) {
  const wording = useWording();
  const { t } = wording;
  const [explainedEntry, setExplainedEntry] = useState<DeadlineEntry | null>(null);

  if (entries.length === 0 && !lastRow) return null;
  return (
    <Section title={t('application.deadlines.title')}>
      <List>
        {entries.map((entry) => (
          <ListRow
            key={`${entry.application.id}:${entry.kind}`}
            {...BADGES[entry.kind]}
            title={t(`application.deadlines.${entry.kind}.title`)}
            subtitle={describeDueDate(entry, wording)}
            onPress={() => setExplainedEntry(entry)}
          />
        ))}
        {lastRow}
      </List>
      {explainedEntry && <ExplanationSheet entry={explainedEntry} onClose={() => setExplainedEntry(null)} />}
    </Section>
  );
}
