import { useTranslation } from 'react-i18next';

import { ProgressBar } from './ProgressBar';
import { Screen, type ScreenFrameProps } from './Screen';

interface Props extends Omit<ScreenFrameProps, 'stepLabel' | 'progress' | 'contentKey'> {
  stepIndex: number;
  stepCount: number;
}

/** One step of a guided flow, with its number and progress bar. */
export function StepScreen({ stepIndex, stepCount, ...screenProps }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screenProps}
      contentKey={stepIndex}
      stepLabel={t('common.step', { step: stepIndex + 1, stepCount })}
      progress={<ProgressBar fraction={(stepIndex + 1) / stepCount} />}
    />
  );
}
