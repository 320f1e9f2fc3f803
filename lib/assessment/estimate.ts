import type { Position } from './questionnaire';
import { findNextStep } from './steps';
import type { Answers, Instrument, Rules } from './types';

/** The family's own answers. `notes` maps a criterion's or module's number to an example from daily life. */
export type Estimate = { id: string; ruleSetCode: string; answers: Answers; notes: Record<string, string> };

/** An estimate on the phone that the profile does not have in this state. */
export type EstimateDraft = Estimate & {
  /** Whether a guest answers for themselves. A profile's relation takes precedence. */
  isSelf?: boolean;
  position: Position | null;
};

export function findRules(
  { modules, ruleSets }: Instrument,
  ruleSetCode: string | undefined,
): Rules | undefined {
  const ruleSet = ruleSets.find(({ code }) => code === ruleSetCode);
  return ruleSet && { modules, ruleSet };
}

/** An estimate is settled when no open question can change its care level. */
export function isSettled(rules: Rules, answers: Answers): boolean {
  return findNextStep(rules, answers, 'decisive') === undefined;
}

/** A `text` of null removes the note. */
export function setNote<Value extends Estimate>(
  estimate: Value,
  noteKey: string,
  text: string | null,
): Value {
  const otherNotes = Object.entries(estimate.notes).filter(([key]) => key !== noteKey);
  return {
    ...estimate,
    notes: Object.fromEntries(text === null ? otherNotes : [...otherNotes, [noteKey, text]]),
  };
}
