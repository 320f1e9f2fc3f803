import { Sheet } from '@/components/sheets/Sheet';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/application/useWording';
import type { DeadlineEntry } from '@/lib/application/deadlineEntries';
import { describeDueDate, explainDeadline, type Explanation } from '@/lib/application/explanations';

export function ExplanationText({ summary, paragraphs, source }: Explanation & { summary: string }) {
  const { t, formatDate } = useWording();
  return (
    <>
      <Text variant="section" color="primary">
        {summary}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {source && (
        <Note
          icon="scale-balance"
          text={t('application.source', {
            legalBasis: source.legalBasis,
            date: formatDate(source.reviewedOn),
          })}
        />
      )}
    </>
  );
}

/** Answers "why this date". */
export function ExplanationSheet({ entry, onClose }: { entry: DeadlineEntry; onClose: () => void }) {
  const wording = useWording();
  return (
    <Sheet title={wording.t(`application.deadlines.${entry.kind}.title`)} onClose={onClose}>
      <ExplanationText summary={describeDueDate(entry, wording)} {...explainDeadline(entry, wording)} />
    </Sheet>
  );
}
