/** From the text of each form to the changes for the server, which checks the order of the dates. */
import { z } from 'zod';

import { formatDateInput } from '@/lib/format/formatters';
import type { Parser } from '@/lib/input/parseResult';
import { parseDate } from '@/lib/input/parsers';
import { createOptionalSchema, createRequiredSchema, parsePastDate } from '@/lib/input/schemas';

import type { CareApplication } from './stage';

export const APPLICATION_KINDS = ['initial', 'upgrade'] as const;
export const NOTICE_KINDS = [...APPLICATION_KINDS, 'reassessment'] as const;
export const DECISION_CARE_LEVELS = [1, 2, 3, 4, 5, 0] as const;
export const SHORT_LIMIT_REASONS = ['none', 'hospital', 'palliative_care', 'care_leave'] as const;

const MAX_POINTS = 100;

/** Accepts `41,25`, `41.25` and `41,25 Punkte`. */
export const parsePoints: Parser<number> = (text) => {
  const digits = /^(\d{1,3}(?:[.,]\d{1,2})?)\s*(?:punkte|pkt\.?|points)?$/i.exec(text.trim())?.[1];
  const value = Number(digits?.replace(',', '.'));
  return value <= MAX_POINTS ? { value } : { error: 'invalid_total_points' };
};

const pastDate = createRequiredSchema(parsePastDate);
const optionalPastDate = createOptionalSchema(parsePastDate);
const careLevel = z.number().nullable().pipe(z.number('required'));

export const applicationSchema = z.object({
  kind: z.enum(APPLICATION_KINDS),
  sentOn: pastDate,
  receivedOn: optionalPastDate,
  needStartedOn: optionalPastDate,
  shortLimitReason: z.enum(SHORT_LIMIT_REASONS),
  isUrgent: z.boolean(),
});

export const visitSchema = z.object({ visitOn: createRequiredSchema(parseDate) });

export const noticeSchema = z
  .object({
    noticeOn: pastDate,
    decidedCareLevel: careLevel,
    sentOn: optionalPastDate,
    visitOn: createOptionalSchema(parseDate),
    decidedPoints: createOptionalSchema(parsePoints),
    hasRemedyInstruction: z.boolean(),
    noticeReceivedOn: optionalPastDate,
    levelStartsOn: createOptionalSchema(parseDate),
    levelEndsOn: createOptionalSchema(parseDate),
    kind: z.enum(NOTICE_KINDS).nullable().pipe(z.enum(NOTICE_KINDS, 'choice_required')),
  })
  .transform(({ sentOn, visitOn, ...notice }, context) => {
    // The date that selects the rule set is required. See `getRuleSetDate`.
    const isReassessment = notice.kind === 'reassessment';
    if ((isReassessment ? visitOn : sentOn) === null)
      context.addIssue({
        code: 'custom',
        message: 'required',
        path: [isReassessment ? 'visitOn' : 'sentOn'],
      });
    return isReassessment ? { ...notice, sentOn: null, visitOn } : { ...notice, sentOn };
  });

export const objectionSchema = z.object({
  objectionSentOn: pastDate,
  objectionReasonsSentOn: optionalPastDate,
});

export const answerSchema = z.object({ answerOn: pastDate, answeredCareLevel: careLevel });

export const adviceVisitSchema = z.object({
  lastVisitOn: optionalPastDate,
  receivesCareAllowance: z.boolean(),
});

type DateField = Extract<keyof CareApplication, `${string}On`>;

/** Returns the text of each date field. */
export function getDateInputs<Field extends DateField>(
  application: CareApplication | undefined,
  fields: readonly Field[],
): Record<Field, string> {
  return Object.fromEntries(fields.map((field) => [field, formatDateInput(application?.[field])])) as Record<
    Field,
    string
  >;
}

/** The changes that take back a step which was recorded by mistake. */
export const STEP_REMOVALS = {
  visit: { visitOn: null },
  notice: {
    noticeOn: null,
    noticeReceivedOn: null,
    decidedCareLevel: null,
    decidedPoints: null,
    levelStartsOn: null,
    levelEndsOn: null,
    hasRemedyInstruction: true,
    isAccepted: false,
  },
  objection: { objectionSentOn: null, objectionReasonsSentOn: null },
  answer: { answerOn: null, answeredCareLevel: null, isAccepted: false },
};

export type Step = 'application' | keyof typeof STEP_REMOVALS;

/** A step can be taken back as long as no later step depends on it. */
export function isStepRemovable(application: CareApplication, step: Step): boolean {
  return {
    application: true,
    visit: !!application.visitOn,
    notice: !!application.noticeOn && !application.objectionSentOn,
    objection: !!application.objectionSentOn && !application.answerOn,
    answer: !!application.answerOn,
  }[step];
}
