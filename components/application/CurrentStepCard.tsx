import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Pill } from '@/components/ui/Pill';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ApplicationActions } from '@/hooks/application/useApplicationActions';
import { useWording } from '@/hooks/application/useWording';
import { useToday } from '@/hooks/useToday';
import { getStageActions } from '@/lib/application/actions';
import { type CurrentStep, getCurrentStep } from '@/lib/application/currentStep';
import { describeRemainingDays } from '@/lib/application/explanations';
import type { CareApplication } from '@/lib/application/stage';
import { countDaysBetween } from '@/lib/dates/berlin';

import { ExplanationSheet } from './ExplanationSheet';
import { StepNotes } from './StepNotes';

interface Props {
  profileId: string;
  application: CareApplication;
  /** Left out for members, who only read. */
  actions?: ApplicationActions;
}

export function CurrentStepCard({ profileId, application, actions }: Props) {
  const { t, formatNearDate } = useWording();
  const today = useToday();
  const [isExplaining, setIsExplaining] = useState(false);
  const step = getCurrentStep(application, today);
  const { variant, date, deadlineKind } = step;
  const [textBeforeDate, textAfterDate] = t(`application.stages.${variant}.text`).split('<date/>');

  return (
    <Card>
      <Stack gap="xs">
        <DueDatePill step={step} />
        <Text role="heading" variant="section">
          {t(`application.stages.${variant}.title`)}
        </Text>
        <Text color="onSurfaceVariant">
          {textBeforeDate}
          {date && textAfterDate !== undefined && (
            <Text variant="bodyStrong">{formatNearDate(date, { hasWeekday: true })}</Text>
          )}
          {textAfterDate}
        </Text>
        {deadlineKind && (
          <LinkButton
            icon="help-circle-outline"
            label={t('application.deadlines.why')}
            onPress={() => setIsExplaining(true)}
          />
        )}
      </Stack>
      <StepNotes profileId={profileId} application={application} />
      {actions && (
        <Stack gap="xs">
          {getStageActions(application, today).main.map((id, index) => (
            <Button
              key={id}
              variant={index === 0 ? 'primary' : 'text'}
              label={t(`application.actions.${id}.label`)}
              isLoading={id === 'accept' && actions.isAccepting}
              onPress={actions.handlers[id]}
            />
          ))}
        </Stack>
      )}
      {isExplaining && deadlineKind && (
        <ExplanationSheet
          entry={{
            kind: deadlineKind,
            dueOn: application.deadlines[deadlineKind]?.dueOn ?? null,
            application,
          }}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </Card>
  );
}

function DueDatePill({ step: { variant, date, deadlineKind } }: { step: CurrentStep }) {
  const { t } = useTranslation();
  const today = useToday();
  const count = date ? countDaysBetween(today, date) : -1;

  function getLabel(): string | null {
    if (count < 0) return variant === 'overdue' ? t('application.overdue') : null;
    if (deadlineKind) return describeRemainingDays(count, t);
    return count === 0 ? t('common.today') : t('application.daysAhead', { count });
  }

  const label = getLabel();
  if (label === null) return null;
  return (
    <Row>
      <Pill icon="calendar-clock-outline" tint="task" label={label} />
    </Row>
  );
}
