import type { LetterSummary } from '@/services/api/generated/types.gen';

import {
  type CareApplication,
  getLateArrivalDueOn,
  getStage,
  hasLevelEnded,
  isAssessmentOverdue,
  isDecisionOverdue,
  isDowngrade,
  isLevelRaisedByAnswer,
  isObjectionLate,
  type Stage,
} from './stage';

export interface CurrentStep {
  /** Selects the title and text. */
  variant:
    | Stage
    | 'overdue'
    | 'overdueAssessment'
    | 'lateArrival'
    | 'lateObjection'
    | 'reasonsSent'
    | 'upheld'
    | 'refused'
    | 'levelEnded';
  date?: string | null;
  /** The deadline that `date` comes from. */
  deadlineKind?: 'decision' | 'objection' | 'courtAction';
}

/** Describes what the timeline's card says at the application's stage. */
export function getCurrentStep(application: CareApplication, today: string): CurrentStep {
  const stage = getStage(application, today);
  const objection = { date: application.deadlines.objection?.dueOn, deadlineKind: 'objection' } as const;
  const lateArrivalDueOn = getLateArrivalDueOn(application, today);

  if (hasLevelEnded(application, today))
    return { variant: 'levelEnded', date: application.deadlines.levelEnd };
  if (stage === 'visitScheduled') return { variant: stage, date: application.visitOn };
  if (isDecisionOverdue(application, today))
    return { variant: 'overdue', date: application.deadlines.decision?.dueOn, deadlineKind: 'decision' };
  if (isAssessmentOverdue(application, today)) return { variant: 'overdueAssessment' };
  if (stage === 'objectionMissed' && lateArrivalDueOn)
    return { ...objection, variant: 'lateArrival', date: lateArrivalDueOn };
  if (stage === 'decided' || stage === 'objectionMissed') return { ...objection, variant: stage };
  if (stage === 'objected' && isObjectionLate(application)) return { ...objection, variant: 'lateObjection' };
  if (stage === 'objected' && application.objectionReasonsSentOn) return { variant: 'reasonsSent' };
  if (stage === 'answered')
    return {
      variant: isLevelRaisedByAnswer(application) ? 'upheld' : stage,
      date: application.deadlines.courtAction?.dueOn,
      deadlineKind: 'courtAction',
    };
  if (stage === 'closed' && application.finalCareLevel === 0) return { variant: 'refused' };
  return { variant: stage };
}

export type StepNote =
  'arrivalCheck' | 'canSuspend' | 'suspended' | 'notSuspended' | 'pending' | 'noObjection';

/** Lists what the card adds to its text: remarks on the objection, and which level applies meanwhile. */
export function listStepNotes(application: CareApplication, today: string): StepNote[] {
  const stage = getStage(application, today);
  const { levelStatus, objectionReasonsSentOn, deadlines } = application;
  const isObjectionOpen = today <= (deadlines.objection?.dueOn ?? '');
  const notes: (StepNote | false)[] = [
    stage === 'decidedPrivately' && 'noObjection',
    levelStatus === 'pending' && 'pending',
    levelStatus === 'suspended' && 'suspended',
    isDowngrade(application) && stage === 'decided' && 'canSuspend',
    isDowngrade(application) && stage === 'answered' && 'notSuspended',
    stage === 'objected' && !objectionReasonsSentOn && isObjectionOpen && 'arrivalCheck',
  ];
  return notes.filter((note) => note !== false);
}

/** Returns the day of the latest letter that asked about the undecided application. */
export function findFollowUpDate(
  { sentOn: appliedOn, noticeOn }: CareApplication,
  letters: readonly LetterSummary[],
): string | undefined {
  const sentOn = letters.find(
    (letter) => letter.letterType === 'overdue_decision_reminder' && letter.sentOn,
  )?.sentOn;
  return !noticeOn && sentOn && sentOn >= (appliedOn ?? '') ? sentOn : undefined;
}
