import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import type { Badge } from '@/components/ui/IconBadge';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import { getAnswer, isHelpNeeded } from '@/lib/assessment/answers';
import type { Estimate } from '@/lib/assessment/estimate';
import type { AssessmentModule, Criterion } from '@/lib/assessment/types';

import { getCriterionBadge } from './icons';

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

  /** Only the answers that need help are tinted, so that they stand out among the 64. */
  function getBadge(criterion: Criterion): Badge {
    const badge = getCriterionBadge(criterion.number);
    return isHelpNeeded(getAnswer(criterion, estimate.answers)) ? badge : { ...badge, tint: 'neutral' };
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
                {...getBadge(criterion)}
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
