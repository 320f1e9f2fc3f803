import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { useCareTimeline } from '@/hooks/application/useCareTimeline';
import { useUnsentLetters } from '@/hooks/application/useUnsentLetters';
import { useWording } from '@/hooks/application/useWording';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useToday } from '@/hooks/useToday';
import { getApplyByDate } from '@/lib/application/applyBy';
import { TIMELINE_TARGET } from '@/lib/application/targets';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { ImmediateHelpSection } from './ImmediateHelpSection';
import { JoinSection } from './JoinSection';
import { StatusHero } from './StatusHero';
import { StepSheet } from './StepSheet';

const PROCESS_STEPS = [
  { key: 'apply', icon: 'file-document-edit-outline' },
  { key: 'visit', icon: 'home-search-outline' },
  { key: 'notice', icon: 'email-outline' },
] as const;

/** For a profile without a care level: how to apply, why the month's end matters, and what helps meanwhile. */
export function NotAssessedState({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const hasApplication = (useCareTimeline(profile.id).data?.applications.length ?? 0) > 0;
  return (
    <>
      {profile.careLevel === 'applied' ? (
        <AppliedHero profile={profile} hasApplication={hasApplication} />
      ) : (
        <ApplyHero profile={profile} />
      )}
      {!hasApplication && <JoinSection profile={profile} variant="first" />}
      <Section title={t('application.unassessed.howTitle')} gap="md">
        <View>
          {PROCESS_STEPS.map(({ key, icon }, index) => (
            <TimelineItem key={key} icon={icon} tint="primary" isLast={index === PROCESS_STEPS.length - 1}>
              <Text variant="row">{t(`application.unassessed.how.${key}.title`)}</Text>
              <Text variant="secondary" color="onSurfaceVariant">
                {t(`application.unassessed.how.${key}.text`)}
              </Text>
            </TimelineItem>
          ))}
        </View>
      </Section>
      <ImmediateHelpSection />
    </>
  );
}

function ApplyHero({ profile }: { profile: Profile }) {
  const { t, formatNearDate } = useWording();
  const openTarget = useOpenTarget();
  const today = useToday();
  const timeline = useCareTimeline(profile.id).data;
  const letter = useUnsentLetters(profile.id)('initial_application');
  const action = {
    label: t(`application.unassessed.letterActions.${letter.status}`),
    onPress: () => openTarget(letter.target),
  };
  const { canManage } = getCapabilities(profile);

  function getTitle(): string {
    if (!canManage) return t('application.unassessed.memberTitle');
    if (letter.status === 'ready' && !letter.arriveBy)
      return t('application.nextSteps.steps.sendApplicationNow.title');
    return t('application.unassessed.title', { date: formatNearDate(getApplyByDate(timeline, today)) });
  }

  return (
    <>
      <StatusHero
        label={t(
          letter.status === 'ready' ? 'application.unassessed.prepared' : 'application.unassessed.label',
        )}
        title={getTitle()}
        text={t('application.unassessed.text')}
        action={canManage ? action : undefined}
      />
      {letter.status !== 'none' && <PermissionNotice kind="deadline" />}
    </>
  );
}

function AppliedHero({ profile, hasApplication }: { profile: Profile; hasApplication: boolean }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const [isRecording, setIsRecording] = useState(false);
  const showTimeline = {
    label: t('application.nextSteps.showTimeline'),
    onPress: () => openTarget(TIMELINE_TARGET),
  };
  const recordDate = {
    label: t('application.unassessed.pendingAction'),
    onPress: () => setIsRecording(true),
  };
  const ownerAction = getCapabilities(profile).canManage ? recordDate : undefined;
  return (
    <>
      <StatusHero
        label={t('application.unassessed.label')}
        title={t('application.unassessed.pendingTitle')}
        text={t(hasApplication ? 'application.unassessed.runningText' : 'application.unassessed.pendingText')}
        action={hasApplication ? showTimeline : ownerAction}
      />
      {isRecording && (
        <StepSheet step="application" profile={profile} onClose={() => setIsRecording(false)} />
      )}
    </>
  );
}
