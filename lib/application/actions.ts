import { canReopen, type CareApplication, getLateArrivalDueOn, getStage, isDecisionOverdue } from './stage';

export type ActionId =
  | 'recordVisit'
  | 'changeVisit'
  | 'prepareVisit'
  | 'recordNotice'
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
  const applyAgain = application.finalCareLevel === 0 ? 'reapply' : 'requestUpgrade';
  const claimPayment: ActionId[] = application.deadlines.latePayment ? ['remindFund'] : [];

  switch (getStage(application, today)) {
    case 'sent':
      return isDecisionOverdue(application, today)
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
        : { main: [applyAgain, 'accept'], further: ['recordObjection', 'findAdvice', 'compareReport'] };
    case 'objected':
      return application.objectionReasonsSentOn
        ? { main: ['recordAnswer'], further: ['prepareVisit'] }
        : {
            main: ['compareReport', 'recordAnswer'],
            further: ['writeReasons', 'requestReport', 'prepareVisit'],
          };
    case 'answered':
      return { main: ['findAdvice', 'accept'], further: [applyAgain] };
    case 'closed':
      return {
        main: [application.finalCareLevel === 0 ? 'reapply' : 'showBenefits'],
        further: [
          ...(application.finalCareLevel === 0 || application.finalCareLevel === 5
            ? []
            : (['requestUpgrade'] as const)),
          ...(canReopen(application, today) ? (['reopen'] as const) : []),
        ],
      };
  }
}
