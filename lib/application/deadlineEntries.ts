import type { CareTimeline } from '@/services/api/generated/types.gen';

import { type CareApplication, getLateArrivalDueOn, getStage } from './stage';

export type DeadlineKind = Exclude<keyof CareApplication['deadlines'], 'assumedReceipt'>;

export interface DeadlineEntry {
  kind: DeadlineKind;
  /** Null while the fund's limit is suspended. */
  dueOn: string | null;
  application: CareApplication;
}

/** Lists the dates that matter at the application's stage, the most pressing first. */
export function listApplicationEntries(application: CareApplication, today: string): DeadlineEntry[] {
  const { deadlines, noticeOn, levelStartsOn, finalCareLevel } = application;
  const stage = getStage(application, today);
  const isAwaitingAssessment = stage === 'sent' || stage === 'visitScheduled';
  const canObject =
    stage === 'decided' || (stage === 'objectionMissed' && !!getLateArrivalDueOn(application, today));
  // A suspended decision has no due date, so the fund's longest remaining limit marks a long wait.
  const isWaitLong = (deadlines.decision?.dueOn ?? deadlines.assessorList?.dueOn ?? today) < today;

  const dueDates: [DeadlineKind, string | null | undefined | false][] = [
    ['objection', canObject && deadlines.objection?.dueOn],
    ['courtAction', stage === 'answered' && deadlines.courtAction?.dueOn],
    ['latePayment', deadlines.latePayment?.dueOn],
    ['assessment', isAwaitingAssessment && deadlines.assessment?.dueOn],
    ['assessorList', stage === 'sent' && deadlines.assessorList?.dueOn],
    ['decision', !noticeOn && deadlines.decision?.dueOn],
    [
      'inactivityAction',
      stage !== 'closed' && (!!noticeOn || isWaitLong) && deadlines.inactivityAction?.dueOn,
    ],
    ['benefitStart', !levelStartsOn && finalCareLevel !== 0 && deadlines.benefitStart?.startsOn],
  ];
  return dueDates.flatMap(([kind, dueOn]) => (dueOn || dueOn === null ? [{ kind, dueOn, application }] : []));
}

export function findLevelEndEntry({ applications }: CareTimeline): DeadlineEntry | undefined {
  const application = applications.find(({ deadlines }) => deadlines.levelEnd);
  return application && { kind: 'levelEnd', dueOn: application.deadlines.levelEnd, application };
}

/**
 * Lists the entries of the latest application, and the remedy periods that still run for earlier
 * ones, since a new application replaces no objection.
 */
export function listTimelineEntries(timeline: CareTimeline, today: string): DeadlineEntry[] {
  const levelEnd = findLevelEndEntry(timeline);
  const entries = timeline.applications.flatMap((application, index) =>
    listApplicationEntries(application, today).filter(
      ({ kind }) => index === 0 || kind === 'objection' || kind === 'courtAction',
    ),
  );
  return levelEnd ? [...entries, levelEnd] : entries;
}
