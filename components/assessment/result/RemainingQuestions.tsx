import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { countUnanswered } from '@/lib/assessment/answers';
import { isSettled } from '@/lib/assessment/estimate';
import type { Answers, Rules } from '@/lib/assessment/types';

interface Props {
  rules: Rules;
  answers: Answers;
  onComplete: () => void;
}

export function RemainingQuestions({ rules, answers, onComplete }: Props) {
  const { t } = useTranslation();
  const count = countUnanswered(rules.modules, answers);
  if (count === 0) return null;

  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="row">
          {t('assessment.result.remaining', { count })}
        </Text>
        <Text color="onSurfaceVariant">
          {t(
            isSettled(rules, answers)
              ? 'assessment.result.remainingSettled'
              : 'assessment.result.remainingUnsettled',
          )}
        </Text>
      </Stack>
      <Button variant="tonal" label={t('assessment.result.complete')} onPress={onComplete} />
    </Card>
  );
}
