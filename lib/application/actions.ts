import {
  canReopen,
  type CareApplication,
  getLateArrivalDueOn,
  getStage,
  hasLevelEnded,
  isAssessmentOverdue,
  isDecisionOverdue,
  isLevelRaisedByAnswer,
} from './stage';

export const MAX_CARE_LEVEL = 5;

export type ActionId =
  | 'recordVisit'
  | 'changeVisit'
  | 'prepareVisit'
  | 'recordNotice'
  | 'extendLevel'
  | 'remindFund'
  | 'compareReport'
  | 'requestReport'
  | 'writeObjection'
  | 'recordObjection'
  | 'writeReasons'
  | 'recordAnswer'
  | 'requestUpgrade'
  | 'reapply'
  | 'findAdvice'
  | 'showBenefits'
  | 'accept'
  | 'reopen';

export interface StageActions {
  /** The buttons of the current step, the most important first. */
  main: ActionId[];
  further: ActionId[];
}

export function getStageActions(application: CareApplication, today: string): StageActions {
  const applyAgain = listNewApplicationActions(application.finalCareLevel);
  const claimPayment: ActionId[] = application.deadlines.latePayment ? ['remindFund'] : [];

  if (hasLevelEnded(application, today)) return { main: ['reapply', 'extendLevel'], further: ['findAdvice'] };
  switch (getStage(application, today)) {
    case 'sent':
      return isDecisionOverdue(application, today) || isAssessmentOverdue(application, today)
        ? { main: ['remindFund', 'recordVisit'], further: ['recordNotice', 'prepareVisit'] }
        : { main: ['recordVisit', 'prepareVisit'], further: ['recordNotice', 'remindFund'] };
    case 'visitScheduled':
      return { main: ['prepareVisit', 'changeVisit'], further: ['recordNotice', ...claimPayment] };
    case 'visitDone':
      return isDecisionOverdue(application, today)
        ? { main: ['remindFund', 'recordNotice'], further: [] }
        : { main: ['recordNotice'], further: ['remindFund'] };
    case 'decided':
      return {
        main: ['writeObjection', 'accept'],
        further: ['compareReport', 'requestReport', 'recordObjection'],
      };
    case 'decidedPrivately':
      return { main: ['compareReport', 'accept'], further: ['requestReport', 'findAdvice'] };
    case 'objectionMissed':
      return getLateArrivalDueOn(application, today)
        ? { main: ['writeObjection', 'accept'], further: ['compareReport', 'recordObjection'] }
        : { main: [...applyAgain, 'accept'], further: ['recordObjection', 'findAdvice', 'compareReport'] };
    case 'objected':
      return application.objectionReasonsSentOn
        ? { main: ['recordAnswer'], further: ['prepareVisit'] }
        : {
            main: ['compareReport', 'recordAnswer'],
            further: ['writeReasons', 'requestReport', 'prepareVisit'],
          };
    case 'answered':
      return isLevelRaisedByAnswer(application)
        ? { main: ['accept'], further: ['showBenefits', 'findAdvice'] }
        : { main: ['findAdvice', 'accept'], further: applyAgain };
    case 'closed': {
      const reopen: ActionId[] = canReopen(application, today) ? ['reopen'] : [];
      return application.finalCareLevel === 0
        ? { main: applyAgain, further: reopen }
        : { main: ['showBenefits'], further: [...applyAgain, ...reopen] };
    }
  }
}

function listNewApplicationActions(careLevel: number | null): ActionId[] {
  if (careLevel === 0) return ['reapply'];
  return careLevel === MAX_CARE_LEVEL ? [] : ['requestUpgrade'];
}
