import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import { listAnswersToReview } from '@/lib/assessment/review';
import type { Answers, Rules } from '@/lib/assessment/types';

import { getCriterionBadge } from '../icons';

/** The list of all answers shows the rest. */
const MAX_ITEM_COUNT = 5;

interface Props {
  rules: Rules;
  answers: Answers;
  onSelect: (criterionNumber: string) => void;
}

export function AnswersToReview({ rules, answers, onSelect }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { formatCurrentAnswer } = useAssessmentTexts();
  const items = useMemo(() => listAnswersToReview(rules, answers), [rules, answers]);
  if (items.length === 0) return null;

  return (
    <Section title={t('assessment.result.review')} description={t('assessment.result.reviewText')}>
      <List>
        {items.slice(0, MAX_ITEM_COUNT).map(({ criterion, reason }) => {
          const answer = formatCurrentAnswer(criterion, answers);
          return (
            <ListRow
              key={criterion.number}
              {...getCriterionBadge(criterion.number)}
              title={localize(criterion.title)}
              subtitle={reason === 'borderline' ? t('assessment.result.borderline', { answer }) : answer}
              onPress={() => onSelect(criterion.number)}
            />
          );
        })}
      </List>
    </Section>
  );
}
