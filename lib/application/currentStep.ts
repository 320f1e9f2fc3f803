import {
  type CareApplication,
  getLateArrivalDueOn,
  getStage,
  isDecisionOverdue,
  isObjectionLate,
  type Stage,
} from './stage';

export interface CurrentStep {
  /** Selects the title and text. */
  variant: Stage | 'overdue' | 'lateArrival' | 'lateObjection' | 'reasonsSent' | 'refused';
  date?: string | null;
  /** The deadline that `date` comes from. */
  deadlineKind?: 'decision' | 'objection' | 'courtAction';
}

/** Describes what the timeline's card says at the application's stage. */
export function getCurrentStep(application: CareApplication, today: string): CurrentStep {
  const stage = getStage(application, today);
  const objection = { date: application.deadlines.objection?.dueOn, deadlineKind: 'objection' } as const;
  const lateArrivalDueOn = getLateArrivalDueOn(application, today);

  if (stage === 'visitScheduled') return { variant: stage, date: application.visitOn };
  if (isDecisionOverdue(application, today))
    return { variant: 'overdue', date: application.deadlines.decision?.dueOn, deadlineKind: 'decision' };
  if (stage === 'objectionMissed' && lateArrivalDueOn)
    return { ...objection, variant: 'lateArrival', date: lateArrivalDueOn };
  if (stage === 'decided' || stage === 'objectionMissed') return { ...objection, variant: stage };
  if (stage === 'objected' && isObjectionLate(application)) return { ...objection, variant: 'lateObjection' };
  if (stage === 'objected' && application.objectionReasonsSentOn) return { variant: 'reasonsSent' };
  if (stage === 'answered')
    return { variant: stage, date: application.deadlines.courtAction?.dueOn, deadlineKind: 'courtAction' };
  if (stage === 'closed' && application.finalCareLevel === 0) return { variant: 'refused' };
  return { variant: stage };
}
