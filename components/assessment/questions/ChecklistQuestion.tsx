import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Heading } from '@/components/ui/Heading';
import { Stack } from '@/components/ui/Stack';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useFormat } from '@/hooks/useFormat';
import { isHelpNeeded, toggleChecklistItem } from '@/lib/assessment/answers';
import type { AssessmentModule } from '@/lib/assessment/types';

import type { QuestionProps } from './questionProps';

export function ChecklistQuestion({
  module,
  person,
  answers,
  onChange,
}: QuestionProps & { module: AssessmentModule }) {
  const { localize } = useFormat();
  const fillPlaceholders = usePlaceholderFiller();
  const { formatQuestion } = useAssessmentTexts();
  const question = module.checklist ? formatQuestion(module.checklist, person) : localize(module.title);
  return (
    <>
      <Heading title={question} description={fillPlaceholders(localize(module.hint))} />
      <Stack role="group" aria-label={question} gap="sm">
        {module.criteria.map(({ number, title, hint }) => (
          <ChoiceCard
            key={number}
            role="checkbox"
            label={localize(title)}
            description={localize(hint)}
            isSelected={isHelpNeeded(answers.criteria[number])}
            onPress={() => onChange(toggleChecklistItem(answers, number))}
          />
        ))}
      </Stack>
    </>
  );
}
