import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import type { AssessmentModule, Person } from '@/lib/assessment/types';

interface Props {
  module: AssessmentModule;
  person: Person;
  onPress: () => void;
}

/** Says what a module covers, and offers to answer all of it with "no help needed". */
export function NoHelpShortcut({ module, person, onPress }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { formatQuestion } = useAssessmentTexts();
  return (
    <Notice
      icon="fast-forward-outline"
      tint="primary"
      title={formatQuestion(module, person)}
      text={localize(module.hint)}
      action={{ label: t('assessment.question.noHelpNeeded'), onPress }}
    />
  );
}
