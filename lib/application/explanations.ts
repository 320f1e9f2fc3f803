/** The plain "why this date" of each deadline, built from the facts that the server returns. */
import type { TFunction } from 'i18next';

import type { Formatters } from '@/hooks/useFormat';
import type { AdviceVisitPublic, DecisionDeadline, RemedyDeadline } from '@/services/api/generated/types.gen';

import type { DeadlineEntry } from './deadlineEntries';

export interface Wording extends Pick<Formatters, 'formatDate' | 'formatEuro'> {
  t: TFunction;
}

export interface Explanation {
  paragraphs: string[];
  source?: { legalBasis: string; reviewedOn: string } | null;
}

export function describeDueDate(
  { kind, dueOn, application }: DeadlineEntry,
  { t, formatDate, formatEuro }: Wording,
): string {
  if (dueOn === null) return t('application.deadlines.suspended');
  return t(`application.deadlines.${kind}.date`, {
    date: formatDate(dueOn),
    amount: formatEuro(application.deadlines.latePayment?.amountCents ?? 0),
  });
}

export function explainDeadline({ kind, application }: DeadlineEntry, wording: Wording): Explanation {
  const { t, formatDate, formatEuro } = wording;
  const { assumedReceipt, benefitStart, decision, latePayment } = application.deadlines;
  const assumption = assumedReceipt
    ? [t('application.deadlines.assumedReceipt', { date: formatDate(assumedReceipt.receivedOn) })]
    : [];

  if (kind === 'benefitStart' && benefitStart) {
    const paragraphs = [t(`application.deadlines.benefitStart.${benefitStart.reason}`)];
    return { paragraphs: [...paragraphs, ...assumption, t('application.deadlines.benefitStart.receipt')] };
  }
  if (kind === 'decision' && decision)
    return { paragraphs: explainDecision(decision, wording), source: decision };
  if (kind === 'latePayment' && latePayment) {
    const calculation = t('application.deadlines.latePayment.why', {
      date: formatDate(latePayment.dueOn),
      count: latePayment.weekCount,
      weeklyAmount: formatEuro(latePayment.weeklyCents),
    });
    return {
      paragraphs: [calculation, ...assumption, t('application.deadlines.latePayment.conditions')],
      source: latePayment,
    };
  }
  if (kind === 'objection' || kind === 'courtAction') {
    const deadline = application.deadlines[kind];
    const steps = deadline ? explainRemedy(deadline, wording) : [];
    return { paragraphs: [...steps, t(`application.deadlines.${kind}.why`)], source: deadline };
  }
  if (kind === 'assessment' || kind === 'assessorList' || kind === 'inactivityAction') {
    const deadline = application.deadlines[kind];
    const facts = deadline && { date: formatDate(deadline.startsOn), length: deadline.periodLength };
    const counting = kind === 'inactivityAction' ? [] : [t('application.deadlines.workingDays')];
    return {
      paragraphs: [t(`application.deadlines.${kind}.why`, { ...facts }), ...counting],
      source: deadline,
    };
  }
  return {
    paragraphs: [t('application.deadlines.levelEnd.why'), t('application.deadlines.levelEnd.advice')],
  };
}

function explainDecision(deadline: DecisionDeadline, { t, formatDate }: Wording): string[] {
  const { periodLength: length, suspensionEndsOn, isSuspended } = deadline;
  const endDate = suspensionEndsOn ? formatDate(suspensionEndsOn) : '';
  if (isSuspended) {
    return [
      t('application.deadlines.decision.suspension', { length, date: endDate }),
      t('application.deadlines.decision.urgency'),
      t('application.deadlines.decision.afterSuspension'),
    ];
  }
  return [
    t('application.deadlines.decision.why', { length, date: formatDate(deadline.startsOn) }),
    ...(suspensionEndsOn ? [t('application.deadlines.decision.exception', { date: endDate })] : []),
    t('application.deadlines.workingDays'),
  ];
}

function explainRemedy(deadline: RemedyDeadline, { t, formatDate }: Wording): string[] {
  const { periodEndsOn, dueOn, lateArrivalDueOn } = deadline;
  return [
    t('application.deadlines.remedy.delivery', {
      noticeDate: formatDate(deadline.startsOn),
      dayCount: deadline.deliveryDayCount,
      date: formatDate(deadline.notifiedOn),
    }),
    t('application.deadlines.remedy.period', {
      count: deadline.periodLength,
      date: formatDate(periodEndsOn),
    }),
    ...(dueOn === periodEndsOn
      ? []
      : [t('application.deadlines.remedy.shift', { date: formatDate(dueOn, 'full') })]),
    lateArrivalDueOn
      ? t('application.deadlines.remedy.lateArrival', { date: formatDate(lateArrivalDueOn) })
      : t('application.deadlines.remedy.safety'),
  ];
}

export function explainAdviceVisit(
  { deadline }: AdviceVisitPublic,
  { t, formatDate }: Wording,
): Explanation & { summary: string } {
  const how = t('application.deadlines.adviceVisit.how');
  if (!deadline) return { summary: t('application.deadlines.adviceVisit.optional'), paragraphs: [how] };
  const date = formatDate(deadline.dueOn);
  return {
    summary: t('application.deadlines.adviceVisit.date', { date }),
    paragraphs: [t('application.deadlines.adviceVisit.why', { date }), how],
    source: deadline,
  };
}

export function describeRemainingDays(dayCount: number, t: TFunction): string {
  return dayCount > 0 ? t('application.remainingDays', { count: dayCount }) : t('application.lastDay');
}
