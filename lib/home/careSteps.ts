/** Home's candidates for the next step on the way to a care level. */
import type { TFunction } from 'i18next';

import type { nextSteps } from '@/constants/translations/de/applicationNextSteps';
import { getApplyByDate } from '@/lib/application/applyBy';
import { findLevelEndEntry } from '@/lib/application/deadlineEntries';
import { describeRemainingDays } from '@/lib/application/explanations';
import {
  type CareApplication,
  getLateArrivalDueOn,
  getStage,
  getSuspensionEnd,
  isAssessmentOverdue,
  isDecisionOverdue,
  isLevelRaisedByAnswer,
} from '@/lib/application/stage';
import { BENEFITS_TARGET, getApplicationTarget, TIMELINE_TARGET } from '@/lib/application/targets';
import type { TimelineLetterType, UnsentLetter } from '@/lib/application/unsentLetters';
import { countDaysBetween } from '@/lib/dates/berlin';
import type { NavigationTarget } from '@/lib/navigation/target';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';
import type { CareTimeline } from '@/services/api/generated/types.gen';

import type { NextStep, NextStepPriority } from './nextStep';

export interface CareStepFacts {
  profile: Profile;
  timeline: CareTimeline;
  today: string;
  estimateStatus: 'none' | 'unfinished' | 'finished';
  /** For the latest application. */
  hasReportComparison: boolean;
  getUnsentLetter: (letterType: TimelineLetterType) => UnsentLetter;
  t: TFunction;
  formatDate: (date: string) => string;
}

// With fewer days left, sending the letter comes before the estimate or the comparison.
const MAILING_DAY_COUNT = 8;
const URGENT_DAY_COUNT = 14;
const UPCOMING_DAY_COUNT = 60;
const RECENT_NOTICE_DAY_COUNT = 60;

type StepId = keyof (typeof nextSteps)['steps'];

function createStep(
  { profile, today, t, formatDate }: CareStepFacts,
  id: StepId,
  { priority, dueOn, target }: { priority: NextStepPriority; dueOn?: string; target: NavigationTarget },
): NextStep {
  const remaining = dueOn && describeRemainingDays(countDaysBetween(today, dueOn), t);
  const title = t(`application.nextSteps.steps.${id}.title`, {
    remaining,
    date: dueOn && formatDate(dueOn),
    context: profile.role === 'owner' ? undefined : 'member',
  });
  // Members can read the timeline, but only the owner can act on it.
  return profile.role === 'owner'
    ? { id, priority, dueOn, title, actionLabel: t(`application.nextSteps.steps.${id}.action`), target }
    : {
        id,
        priority,
        dueOn,
        title,
        actionLabel: t('application.nextSteps.showTimeline'),
        target: TIMELINE_TARGET,
      };
}

export function listCareSteps(facts: CareStepFacts): NextStep[] {
  const { timeline, profile } = facts;
  return [
    ...timeline.applications.map((application, index) =>
      index === 0 ? findApplicationStep(facts, application) : findRemedyStep(facts, application),
    ),
    findLevelEndStep(facts),
    findDistantDeadlineStep(facts, 'adviceVisit', timeline.adviceVisit?.deadline?.dueOn),
    ...(profile.role === 'owner' ? listPreparationSteps(facts) : [findUnappliedStep(facts)]),
  ].filter((step) => step !== undefined);
}

function findApplicationStep(facts: CareStepFacts, application: CareApplication): NextStep | undefined {
  const { profile, today, getUnsentLetter, hasReportComparison } = facts;
  const stage = getStage(application, today);
  const preparation: NavigationTarget = { screen: 'VisitPreparation', params: { profileId: profile.id } };
  const suspensionEndsOn = getSuspensionEnd(application);

  // A level in the profile means that a notice has come, and its objection period runs unseen.
  if (
    application.kind === 'initial' &&
    !application.noticeOn &&
    getCareLevelNumber(profile.careLevel) !== null &&
    stage !== 'visitScheduled'
  ) {
    return createStep(facts, 'recordNotice', { priority: 'urgent', target: TIMELINE_TARGET });
  }
  if (stage === 'visitScheduled' && application.visitOn) {
    const dueOn = application.visitOn;
    const priority = countDaysBetween(today, dueOn) <= URGENT_DAY_COUNT ? 'urgent' : 'upcoming';
    return createStep(facts, 'prepareVisit', { priority, dueOn, target: preparation });
  }
  if (isDecisionOverdue(application, today)) {
    return createStep(facts, 'overdueDecision', { priority: 'upcoming', target: TIMELINE_TARGET });
  }
  if (suspensionEndsOn && suspensionEndsOn < today) {
    return createStep(facts, 'askAfterSuspension', {
      priority: 'upcoming',
      target: facts.getUnsentLetter('overdue_decision_reminder').target,
    });
  }
  if (isAssessmentOverdue(application, today))
    return createStep(facts, 'overdueAssessment', { priority: 'upcoming', target: TIMELINE_TARGET });
  if (stage === 'sent')
    return createStep(facts, 'awaitVisit', { priority: 'upcoming', target: TIMELINE_TARGET });
  if (stage === 'visitDone')
    return createStep(facts, 'awaitNotice', { priority: 'upcoming', target: TIMELINE_TARGET });
  // A notice that the user never confirms must not occupy Home for good.
  const isNoticeRecent = countDaysBetween(application.noticeOn ?? today, today) <= RECENT_NOTICE_DAY_COUNT;
  if (stage === 'decidedPrivately' && isNoticeRecent) {
    return createStep(facts, 'checkPrivateDecision', { priority: 'upcoming', target: TIMELINE_TARGET });
  }
  if (stage === 'objected' && application.objectionReasonsSentOn) {
    return createStep(facts, 'awaitAnswer', { priority: 'suggestion', target: TIMELINE_TARGET });
  }
  if (stage === 'objected') {
    const letter = getUnsentLetter('objection_reasons');
    const target = letter.status === 'none' ? getComparisonTarget(facts, application) : letter.target;
    return createStep(facts, 'giveReasons', { priority: 'upcoming', target });
  }
  const dueOn = application.deadlines.objection?.dueOn;
  const hasTimeToCompare = !!dueOn && countDaysBetween(today, dueOn) >= MAILING_DAY_COUNT;
  if (
    stage === 'decided' &&
    hasTimeToCompare &&
    !hasReportComparison &&
    getUnsentLetter('objection').status === 'none'
  ) {
    return createStep(facts, 'compareReport', {
      priority: 'urgent',
      dueOn,
      target: getComparisonTarget(facts, application),
    });
  }
  return (
    findRemedyStep(facts, application) ??
    (stage === 'objectionMissed' && isNoticeRecent
      ? createStep(facts, 'objectionMissed', { priority: 'suggestion', target: TIMELINE_TARGET })
      : undefined)
  );
}

function getComparisonTarget({ profile }: CareStepFacts, application: CareApplication): NavigationTarget {
  return { screen: 'ReportComparison', params: { profileId: profile.id, applicationId: application.id } };
}

function findRemedyStep(facts: CareStepFacts, application: CareApplication): NextStep | undefined {
  const { profile, timeline, today } = facts;
  const stage = getStage(application, today);
  const target = getApplicationTarget(application, { profileId: profile.id, timeline });
  if (stage === 'answered') {
    const isUpheld = isLevelRaisedByAnswer(application);
    return createStep(facts, isUpheld ? 'objectionUpheld' : 'courtAction', {
      priority: isUpheld ? 'upcoming' : 'urgent',
      dueOn: application.deadlines.courtAction?.dueOn,
      target,
    });
  }
  const lateArrivalDueOn = stage === 'objectionMissed' && getLateArrivalDueOn(application, today);
  const dueOn = stage === 'decided' ? application.deadlines.objection?.dueOn : lateArrivalDueOn;
  if (!dueOn) return undefined;
  const letter = facts.getUnsentLetter('objection');
  return letter.status === 'ready'
    ? createStep(facts, 'sendObjection', { priority: 'urgent', dueOn, target: letter.target })
    : createStep(facts, 'decideOnObjection', { priority: 'urgent', dueOn, target });
}

function findLevelEndStep(facts: CareStepFacts): NextStep | undefined {
  const { timeline, today } = facts;
  const dueOn = findLevelEndEntry(timeline)?.dueOn;
  if (!dueOn || today <= dueOn) return findDistantDeadlineStep(facts, 'levelEnd', dueOn);
  const hasLevel = getCareLevelNumber(facts.profile.careLevel) !== null;
  const hasApplied = timeline.applications.some(({ noticeOn }) => !noticeOn);
  return !hasLevel && !hasApplied && countDaysBetween(dueOn, today) <= UPCOMING_DAY_COUNT
    ? createStep(facts, 'levelEnded', { priority: 'urgent', dueOn, target: TIMELINE_TARGET })
    : undefined;
}

/** A deadline that is months away stays off Home until it approaches. */
function findDistantDeadlineStep(
  facts: CareStepFacts,
  id: StepId,
  dueOn: string | null | undefined,
): NextStep | undefined {
  if (!dueOn) return undefined;
  const dayCount = countDaysBetween(facts.today, dueOn);
  if (dayCount < 0 || dayCount > UPCOMING_DAY_COUNT) return undefined;
  const priority = dayCount <= URGENT_DAY_COUNT ? 'urgent' : 'upcoming';
  return createStep(facts, id, { priority, dueOn, target: TIMELINE_TARGET });
}

/** A member cannot apply, but should not read that nothing is pending. */
function findUnappliedStep(facts: CareStepFacts): NextStep | undefined {
  return facts.profile.careLevel === 'none' && facts.timeline.applications.length === 0
    ? createStep(facts, 'notApplied', { priority: 'suggestion', target: TIMELINE_TARGET })
    : undefined;
}

function listPreparationSteps(facts: CareStepFacts): NextStep[] {
  const { profile, timeline, today, estimateStatus, getUnsentLetter } = facts;
  const steps: NextStep[] = [];
  const estimate: NavigationTarget = { screen: 'Assessment', params: { profileId: profile.id } };
  const hasApplication = timeline.applications.length > 0;
  const hasLevel = getCareLevelNumber(profile.careLevel) !== null;
  const letter = getUnsentLetter(hasLevel ? 'upgrade_request' : 'initial_application');
  const isAwaitingNotice = timeline.applications.some(({ noticeOn }) => !noticeOn);
  const applyByDate = getApplyByDate(timeline, today);

  if (letter.status !== 'none' && !isAwaitingNotice) {
    const sendingId = letter.arriveBy ? 'sendApplication' : 'sendApplicationNow';
    const id = letter.status === 'ready' ? sendingId : 'finishApplication';
    steps.push(
      createStep(facts, id, {
        priority: hasLevel ? 'upcoming' : 'urgent',
        dueOn: applyByDate,
        target: letter.target,
      }),
    );
  }
  if (profile.careLevel === 'none' && !hasApplication) {
    // Near the month's end, a day spent on the estimate can cost a month of benefits.
    const isMonthEnding = countDaysBetween(today, applyByDate) < MAILING_DAY_COUNT;
    if (estimateStatus === 'finished' || isMonthEnding) {
      steps.push(
        createStep(facts, 'writeApplication', {
          priority: 'urgent',
          dueOn: applyByDate,
          target: letter.target,
        }),
      );
    } else if (estimateStatus === 'none') {
      steps.push(createStep(facts, 'startEstimate', { priority: 'upcoming', target: estimate }));
    }
  }
  if (profile.careLevel === 'applied' && !hasApplication) {
    steps.push(createStep(facts, 'recordApplication', { priority: 'upcoming', target: TIMELINE_TARGET }));
  }
  const [latest] = timeline.applications;
  if (profile.careLevel === 'applied' && latest?.finalCareLevel && !latest.levelStatus) {
    steps.push(createStep(facts, 'recordLevel', { priority: 'upcoming', target: TIMELINE_TARGET }));
  }
  if (estimateStatus === 'unfinished') {
    steps.push(createStep(facts, 'finishEstimate', { priority: 'upcoming', target: estimate }));
  }
  return steps;
}

/** What Home offers when nothing is pending. */
export function createIdleStep(t: TFunction, { role }: Profile): NextStep {
  const audience = role === 'owner' ? 'owner' : 'member';
  return {
    id: 'idle',
    priority: 'suggestion',
    title: t(`application.nextSteps.idle.${audience}.title`),
    actionLabel: t(`application.nextSteps.idle.${audience}.action`),
    target: role === 'owner' ? BENEFITS_TARGET : { screen: 'Main', params: { screen: 'Logbook' } },
  };
}

/** Without the timeline, Home must not claim that nothing is urgent. */
export function createUnavailableStep(t: TFunction): NextStep {
  return {
    id: 'unavailable',
    priority: 'suggestion',
    title: t('application.nextSteps.unavailable'),
    actionLabel: t('application.nextSteps.showTimeline'),
    target: TIMELINE_TARGET,
  };
}
