import type { Profile } from '@/lib/profiles/profile';
import type { CareApplicationPublic } from '@/services/api/generated/types.gen';

export type CareApplication = CareApplicationPublic;

export type Stage =
  | 'sent'
  | 'visitScheduled'
  | 'visitDone'
  | 'decided'
  | 'decidedPrivately'
  | 'objectionMissed'
  | 'objected'
  | 'answered'
  | 'closed';

/** Derived on the phone, so that a cached timeline still moves on with the calendar. */
export function getStage(application: CareApplication, today: string): Stage {
  const { visitOn, deadlines } = application;
  if (application.isAccepted) return 'closed';
  if (application.answerOn)
    return deadlines.courtAction && today <= deadlines.courtAction.dueOn ? 'answered' : 'closed';
  if (application.objectionSentOn) return 'objected';
  if (application.noticeOn) {
    // The server calculates no objection deadline for private insurance.
    if (!deadlines.objection) return 'decidedPrivately';
    return today <= deadlines.objection.dueOn ? 'decided' : 'objectionMissed';
  }
  if (!visitOn) return 'sent';
  return today <= visitOn ? 'visitScheduled' : 'visitDone';
}

/** Whether withdrawing the acceptance would offer a remedy again. */
export function canReopen(application: CareApplication, today: string): boolean {
  return application.isAccepted && getStage({ ...application, isAccepted: false }, today) !== 'closed';
}

/** The last day of an objection that is in time only because the notice arrived late. */
export function getLateArrivalDueOn({ deadlines }: CareApplication, today: string): string | null {
  const dueOn = deadlines.objection?.lateArrivalDueOn;
  return dueOn && today <= dueOn ? dueOn : null;
}

export function isDecisionOverdue({ noticeOn, deadlines }: CareApplication, today: string): boolean {
  const dueOn = deadlines.decision?.dueOn;
  return !noticeOn && !!dueOn && dueOn < today;
}

export function isAssessmentOverdue(application: CareApplication, today: string): boolean {
  const { assessment, assessorList } = application.deadlines;
  return getStage(application, today) === 'sent' && ((assessment ?? assessorList)?.dueOn ?? today) < today;
}

/** The last day of the suspension that the pending decision falls under. */
export function getSuspensionEnd({ noticeOn, deadlines: { decision } }: CareApplication): string | null {
  return !noticeOn && decision?.isSuspended ? decision.suspensionEndsOn : null;
}

/** Whether the answer to the objection grants a higher level than the notice. */
export function isLevelRaisedByAnswer({ answeredCareLevel, decidedCareLevel }: CareApplication): boolean {
  return (answeredCareLevel ?? 0) > (decidedCareLevel ?? 0);
}

export function isDowngrade({ finalCareLevel, previousCareLevel }: CareApplication): boolean {
  return finalCareLevel !== null && finalCareLevel < previousCareLevel;
}

/** Whether a time-limited level has expired and no remedy is running. */
export function hasLevelEnded(application: CareApplication, today: string): boolean {
  const { levelEnd } = application.deadlines;
  const stage = getStage(application, today);
  return !!levelEnd && levelEnd < today && ['closed', 'objectionMissed', 'decidedPrivately'].includes(stage);
}

/** § 142b SGB XI: the application's date selects the rule set, and for a repeat assessment the visit's. */
export function getRuleSetDate({ kind, appliedOn, visitOn }: CareApplication): string | null {
  return kind === 'reassessment' ? visitOn : appliedOn;
}

/** True also while no level is decided, since there is nothing to record then. */
export function isLevelInProfile(
  { finalCareLevel }: CareApplication,
  { careLevel }: Pick<Profile, 'careLevel'>,
): boolean {
  return finalCareLevel === null || careLevel === (finalCareLevel === 0 ? 'none' : String(finalCareLevel));
}

/** Whether the objection left after the last day on which it could have arrived in time. */
export function isObjectionLate({ objectionSentOn, deadlines: { objection } }: CareApplication): boolean {
  return (
    !!objection && !!objectionSentOn && objectionSentOn > (objection.lateArrivalDueOn ?? objection.dueOn)
  );
}
