import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { CurrentEstimate } from '@/hooks/assessment/useCurrentEstimate';
import { countUnanswered } from '@/lib/assessment/answers';
import type { AssessmentModule } from '@/lib/assessment/types';

export function CompleteAnswersButton({
  modules,
  editor,
}: {
  modules: AssessmentModule[];
  editor: CurrentEstimate;
}) {
  const { t } = useTranslation();
  const label = editor.data
    ? t('assessment.missingAnswers.remaining', { count: countUnanswered(modules, editor.data.answers) })
    : t('assessment.missingAnswers.start');
  return <Button label={label} trailingIcon="arrow-right" onPress={editor.completeAnswers} />;
}
