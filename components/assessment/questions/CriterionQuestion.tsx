import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useFormat } from '@/hooks/useFormat';
import { isHelpNeeded, setAnswer } from '@/lib/assessment/answers';
import { findCondition } from '@/lib/assessment/instrument';
import type { AssessmentModule, Criterion } from '@/lib/assessment/types';

import { FrequencyInput } from '../FrequencyInput';
import { ConditionQuestion } from './ConditionQuestion';
import type { QuestionProps } from './questionProps';

interface Props extends QuestionProps {
  module: AssessmentModule;
  criterion: Criterion;
}

export function CriterionQuestion({ module, criterion, ...questionProps }: Props) {
  const { person, answers, onChange } = questionProps;
  const { t } = useTranslation();
  const { localize } = useFormat();
  const fillPlaceholders = usePlaceholderFiller();
  const question = useAssessmentTexts().formatQuestion(criterion, person);
  const hint = fillPlaceholders(localize(criterion.hint));
  const answer = answers.criteria[criterion.number];

  if (criterion.kind === 'frequency') {
    return (
      <>
        <Heading title={question} description={hint} />
        <FrequencyInput
          criterion={criterion}
          answer={answer}
          onChange={(frequency) =>
            onChange(
              setAnswer(answers, criterion.number, isHelpNeeded(frequency) ? frequency : 'pending_frequency'),
            )
          }
        />
        <Note
          icon="lightbulb-on-outline"
          text={`${localize(criterion.example)} ${t('assessment.frequency.hint')}`}
        />
      </>
    );
  }

  const choices = criterion.options.map((option, index) => ({
    value: index,
    label: localize(option.label),
    description: localize(option.example),
  }));
  const options = (
    <ChoiceGroup
      label={question}
      // Ticking the item on the checklist has already ruled out the first option.
      choices={module.checklist ? choices.slice(1) : choices}
      value={typeof answer === 'number' ? answer : null}
      onChange={(optionIndex) => onChange(setAnswer(answers, criterion.number, optionIndex))}
    />
  );

  const condition = criterion.condition && findCondition(module, criterion.condition);
  if (condition) {
    return (
      <>
        <ConditionQuestion condition={condition} {...questionProps} />
        {answers.conditions[condition.code] === true && (
          <Section title={question} description={hint} gap="sm">
            {options}
          </Section>
        )}
      </>
    );
  }
  return (
    <>
      <Heading title={question} description={hint} />
      {options}
    </>
  );
}
