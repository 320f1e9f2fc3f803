import { useTranslation } from 'react-i18next';

import { findCondition } from '@/lib/assessment/instrument';
import type { ResolvedStep } from '@/lib/assessment/stepAnswers';

import { getCriterionBadge, getModuleBadge } from '../icons';
import { ChecklistQuestion } from './ChecklistQuestion';
import { ConditionQuestion } from './ConditionQuestion';
import { CriterionQuestion } from './CriterionQuestion';
import { OfficialLabel } from './OfficialLabel';
import type { QuestionProps } from './questionProps';

export function StepContent({ step, ...questionProps }: QuestionProps & { step: ResolvedStep }) {
  const { t } = useTranslation();
  const { module } = step;

  if (step.kind === 'criterion') {
    const { number, officialLabel } = step.criterion;
    return (
      <OfficialLabel label={`${number} ${officialLabel}`} {...getCriterionBadge(number)}>
        <CriterionQuestion module={module} criterion={step.criterion} {...questionProps} />
      </OfficialLabel>
    );
  }

  const condition = step.kind === 'special_need' && findCondition(module, 'special_need');
  if (condition) {
    return (
      <OfficialLabel label={condition.officialLabel} {...getModuleBadge(module.number)}>
        <ConditionQuestion condition={condition} {...questionProps} />
      </OfficialLabel>
    );
  }

  const label = t('assessment.question.moduleLabel', { number: module.number, label: module.officialLabel });
  return (
    <OfficialLabel label={label} {...getModuleBadge(module.number)}>
      <ChecklistQuestion module={module} {...questionProps} />
    </OfficialLabel>
  );
}
