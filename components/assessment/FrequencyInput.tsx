import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { FREQUENCY_PERIODS } from '@/lib/assessment/answers';
import type { Answer, Frequency, FrequencyCriterion } from '@/lib/assessment/types';

const MAX_COUNT = 99;

interface Props {
  criterion: FrequencyCriterion;
  answer: Answer | undefined;
  onChange: (frequency: Frequency) => void;
}

export function FrequencyInput({ criterion, answer, onChange }: Props) {
  const { t } = useTranslation();
  const frequency = typeof answer === 'object' ? answer : {};
  return (
    <Stack>
      {FREQUENCY_PERIODS.filter((period) => criterion.weights[period] !== null).map((period) => (
        <Stepper
          key={period}
          label={t(`assessment.frequency.${period}`)}
          value={frequency[period] ?? 0}
          max={MAX_COUNT}
          onChange={(count) => onChange({ ...frequency, [period]: count })}
        />
      ))}
    </Stack>
  );
}
