import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Estimate } from '@/lib/assessment/estimate';
import type { AssessmentModule } from '@/lib/assessment/types';

interface Props {
  modules: AssessmentModule[];
  estimate: Estimate;
  /** Without it the answers are read-only. */
  onSelect?: (criterionNumber: string) => void;
  onClose: () => void;
}

export function AllAnswersSheet({ modules, estimate, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { formatCurrentAnswer } = useAssessmentTexts();

  function selectCriterion(criterionNumber: string) {
    onClose();
    onSelect?.(criterionNumber);
  }

  function renderNote(noteKey: string) {
    const text = estimate.notes[noteKey];
    return text ? <Note icon="format-quote-open" text={text} /> : null;
  }

  return (
    <Sheet title={t('assessment.result.allAnswers')} onClose={onClose}>
      {modules.map((module) => (
        <Section key={module.number} title={localize(module.title)}>
          {renderNote(String(module.number))}
          <List>
            {module.criteria.map((criterion) => (
              <ListRow
                key={criterion.number}
                title={`${criterion.number} ${localize(criterion.title)}`}
                subtitle={formatCurrentAnswer(criterion, estimate.answers)}
                onPress={onSelect && (() => selectCriterion(criterion.number))}
              >
                {renderNote(criterion.number)}
              </ListRow>
            ))}
          </List>
        </Section>
      ))}
    </Sheet>
  );
}
