import { type Ref, useState } from 'react';
import { View } from 'react-native';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import type { IconName } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { useApplicationActions } from '@/hooks/application/useApplicationActions';
import { useWording } from '@/hooks/application/useWording';
import { useToday } from '@/hooks/useToday';
import { type ActionId, getStageActions } from '@/lib/application/actions';
import { getCurrentStep } from '@/lib/application/currentStep';
import type { Step } from '@/lib/application/forms';
import { type CareApplication, getStage, type Stage } from '@/lib/application/stage';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { CurrentStepCard } from './CurrentStepCard';
import { MissedObjectionOptions } from './MissedObjectionOptions';
import { RecordedSteps } from './RecordedSteps';
import { StepSheet } from './StepSheet';

const FOLLOWING_STEPS: Partial<Record<Stage, 'notice' | 'answer'>> = {
  sent: 'notice',
  visitScheduled: 'notice',
  decided: 'answer',
  objected: 'answer',
};

const STAGES_WITHOUT_REMINDERS: Stage[] = ['decidedPrivately', 'objectionMissed', 'closed'];

const ACTION_ICONS: Partial<Record<ActionId, IconName>> = {
  compareReport: 'scale-balance',
  prepareVisit: 'clipboard-check-outline',
  recordNotice: 'email-open-outline',
  recordObjection: 'calendar-check-outline',
  findAdvice: 'phone-outline',
  showBenefits: 'hand-coin-outline',
  reopen: 'undo',
};

interface Props {
  profile: Profile;
  application: CareApplication;
  /** The steps, without the sections under them. */
  ref?: Ref<View>;
}

export function ApplicationTimeline({ profile, application, ref }: Props) {
  const { t, formatNearDate } = useWording();
  const today = useToday();
  const [openStep, setOpenStep] = useState<Step | null>(null);
  const actions = useApplicationActions(profile.id, application, setOpenStep);
  const { canManage } = getCapabilities(profile);
  const stage = getStage(application, today);
  const followingStep = FOLLOWING_STEPS[stage];
  const furtherActions = getStageActions(application, today).further;
  const { variant } = getCurrentStep(application, today);
  const { assumedReceipt } = application.deadlines;

  return (
    <>
      <View ref={ref}>
        <RecordedSteps application={application} onEdit={canManage ? setOpenStep : undefined} />
        <TimelineItem
          {...(stage === 'closed'
            ? { icon: 'flag-checkered', tint: 'primary' }
            : { icon: 'clock-outline', status: 'current' })}
          isLast={!followingStep}
        >
          <CurrentStepCard
            profileId={profile.id}
            application={application}
            actions={canManage ? actions : undefined}
          />
        </TimelineItem>
        {followingStep && (
          <TimelineItem icon="email-outline" isLast>
            <Text variant="row" color="onSurfaceVariant">
              {t(`application.timeline.${followingStep}`)}
            </Text>
          </TimelineItem>
        )}
      </View>
      {(variant === 'objectionMissed' || variant === 'lateObjection') && <MissedObjectionOptions />}
      {!canManage && <Note icon="eye-outline" text={t('application.readOnly')} />}
      {canManage && assumedReceipt?.isDecisive && stage !== 'closed' && (
        <Notice
          icon="email-search-outline"
          title={t('application.receiptQuestion.title')}
          text={t('application.receiptQuestion.text', { date: formatNearDate(assumedReceipt.receivedOn) })}
          action={{
            label: t('application.receiptQuestion.action'),
            onPress: () => setOpenStep('application'),
          }}
        />
      )}
      {!STAGES_WITHOUT_REMINDERS.includes(stage) && <PermissionNotice kind="deadline" />}
      {canManage && furtherActions.length > 0 && (
        <Section title={t('application.furtherActions')}>
          <List>
            {furtherActions.map((id) => (
              <ListRow
                key={id}
                icon={ACTION_ICONS[id] ?? 'file-document-edit-outline'}
                title={t(`application.actions.${id}.label`)}
                subtitle={t(`application.actions.${id}.hint`)}
                onPress={actions.handlers[id]}
              />
            ))}
          </List>
        </Section>
      )}
      {openStep && (
        <StepSheet
          step={openStep}
          profile={profile}
          application={application}
          onClose={() => setOpenStep(null)}
        />
      )}
    </>
  );
}
