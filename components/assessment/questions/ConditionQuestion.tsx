import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Heading } from '@/components/ui/Heading';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import { setCondition } from '@/lib/assessment/answers';
import type { Condition } from '@/lib/assessment/types';

import type { QuestionProps } from './questionProps';

export function ConditionQuestion({
  condition,
  person,
  answers,
  onChange,
}: QuestionProps & { condition: Condition }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const question = useAssessmentTexts().formatQuestion(condition, person);
  const answer = answers.conditions[condition.code];
  return (
    <>
      <Heading title={question} description={localize(condition.hint)} />
      <ChoiceGroup
        label={question}
        choices={[
          { value: false, label: t('common.no'), description: localize(condition.noExample) },
          { value: true, label: t('common.yes'), description: localize(condition.yesExample) },
        ]}
        value={answer === 'unknown' ? null : answer}
        onChange={(value) => onChange(setCondition(answers, condition.code, value))}
      />
    </>
  );
}
