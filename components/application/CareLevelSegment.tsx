import { useTranslation } from 'react-i18next';

import { EstimatesSection } from '@/components/assessment/EstimatesSection';
import { GlossaryLink } from '@/components/guidance/GlossaryLink';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { useCareTimeline } from '@/hooks/application/useCareTimeline';
import { useRecordLevel } from '@/hooks/application/useRecordLevel';
import { useUnsentLetters } from '@/hooks/application/useUnsentLetters';
import { useWording } from '@/hooks/application/useWording';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useToday } from '@/hooks/useToday';
import { MAX_CARE_LEVEL } from '@/lib/application/actions';
import { listTimelineEntries } from '@/lib/application/deadlineEntries';
import {
  type CareApplication,
  getStage,
  isLevelInProfile,
  isLevelRaisedByAnswer,
} from '@/lib/application/stage';
import { getCapabilities, getCareLevelNumber, type Profile } from '@/lib/profiles/profile';
import type { CareTimeline } from '@/services/api/generated/types.gen';

import { AdviceVisitRow } from './AdviceVisitRow';
import { ApplicationTimeline } from './ApplicationTimeline';
import { DeadlineSection } from './DeadlineSection';
import { EarlierApplications } from './EarlierApplications';
import { ImmediateHelpSection } from './ImmediateHelpSection';
import { JoinSection } from './JoinSection';
import { NotAssessedState } from './NotAssessedState';
import { StatusHero } from './StatusHero';
import { useScrollOnChange } from './useScrollOnChange';

export function CareLevelSegment({ profile }: { profile: Profile }) {
  return (
    <QueryBoundary query={useCareTimeline(profile.id)} skeleton={<Skeleton rowCount={5} />}>
      {(timeline) => <CareLevelOverview profile={profile} timeline={timeline} />}
    </QueryBoundary>
  );
}

function CareLevelOverview({ profile, timeline }: { profile: Profile; timeline: CareTimeline }) {
  const { t } = useTranslation();
  const today = useToday();
  const [latest, ...earlier] = timeline.applications;
  const careLevel = getCareLevelNumber(profile.careLevel);
  const { adviceVisit } = timeline;
  // A step can be recorded from far down the page, and its result shows at the top.
  const stepsRef = useScrollOnChange(latest && `${latest.id}/${getStage(latest, today)}`);
  const isLevelFromEarlierAnswer = earlier.some(
    (application) =>
      isLevelRaisedByAnswer(application) &&
      isLevelInProfile(application, profile) &&
      (application.answerOn ?? '') >= (latest?.noticeOn ?? ''),
  );

  return (
    <>
      {latest && !isLevelFromEarlierAnswer && <LevelMismatchNotice profile={profile} application={latest} />}
      {latest && (
        <ApplicationTimeline key={latest.id} ref={stepsRef} profile={profile} application={latest} />
      )}
      {!latest &&
        (careLevel === null ? (
          <NotAssessedState profile={profile} />
        ) : (
          <KnownLevelState profile={profile} careLevel={careLevel} />
        ))}
      {profile.insuranceType === 'private' && !latest?.noticeOn && <InsuranceNotice topic="private" />}
      {profile.hasBeihilfe && <InsuranceNotice topic="beihilfe" />}
      <DeadlineSection
        entries={listTimelineEntries(timeline, today)}
        lastRow={adviceVisit && <AdviceVisitRow profile={profile} adviceVisit={adviceVisit} />}
      />
      {latest && !latest.noticeOn && careLevel === null && <ImmediateHelpSection />}
      <EstimatesSection profile={profile} />
      {latest?.noticeOn && <JoinSection profile={profile} variant="further" />}
      {earlier.length > 0 && <EarlierApplications profileId={profile.id} applications={earlier} />}
      <Stack gap="xs">
        <GlossaryLink code={latest?.deadlines.objection ? 'objection' : 'care_fund'} />
        <Note icon="scale-balance" text={t('application.disclaimer')} />
      </Stack>
    </>
  );
}

/** For a level that was entered in the profile, with no application on record. */
function KnownLevelState({ profile, careLevel }: { profile: Profile; careLevel: number }) {
  const { t, getLevelLabel } = useWording();
  const openTarget = useOpenTarget();
  const letter = useUnsentLetters(profile.id)('upgrade_request');
  const canUpgrade = getCapabilities(profile).canManage && careLevel < MAX_CARE_LEVEL;
  const label = t(
    letter.status === 'none'
      ? 'application.actions.requestUpgrade.label'
      : `application.unassessed.letterActions.${letter.status}`,
  );
  return (
    <>
      <StatusHero
        label={t('application.join.levelLabel')}
        title={getLevelLabel(careLevel)}
        text={t(`application.join.${careLevel < MAX_CARE_LEVEL ? 'levelText' : 'highestLevelText'}`)}
        action={canUpgrade ? { label, onPress: () => openTarget(letter.target) } : undefined}
      />
      <JoinSection profile={profile} variant="known" />
    </>
  );
}

function LevelMismatchNotice({ profile, application }: { profile: Profile; application: CareApplication }) {
  const { t } = useTranslation();
  const today = useToday();
  const recordLevel = useRecordLevel(profile);
  // After a closed application, another level in the profile is a later change and no oversight.
  const isOpen = getStage(application, today) !== 'closed' || profile.careLevel === 'applied';
  const isCurrent = isOpen && !application.levelStatus;

  if (!isCurrent || isLevelInProfile(application, profile) || !getCapabilities(profile).canManage)
    return null;
  return (
    <Notice
      text={t('application.levelConfirmation.mismatch')}
      action={{
        label: t('application.levelConfirmation.mismatchAction'),
        onPress: () => recordLevel.run(application),
      }}
    />
  );
}

function InsuranceNotice({ topic }: { topic: 'private' | 'beihilfe' }) {
  const { t } = useTranslation();
  return (
    <Notice
      tint="neutral"
      title={t(`application.insurance.${topic}.title`)}
      text={t(`application.insurance.${topic}.text`)}
    />
  );
}
