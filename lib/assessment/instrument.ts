import { addCalendarDays } from '@/lib/dates/berlin';

import type { AssessmentModule, Condition, ConditionCode, Criterion, RuleSet } from './types';

export function findValidRuleSet(ruleSets: RuleSet[], date: string): RuleSet | undefined {
  return ruleSets.find(
    ({ validFrom, validTo }) => (!validFrom || validFrom <= date) && (!validTo || date < validTo),
  );
}

/** § 142b(1) SGB XI: the date of the application selects the rule set. Dates are `YYYY-MM-DD`. */
export function getRuleSet(ruleSets: RuleSet[], applicationDate: string): RuleSet {
  const ruleSet = findValidRuleSet(ruleSets, applicationDate);
  if (!ruleSet) throw new Error(`No rule set is valid on applicationDate=${applicationDate}.`);
  return ruleSet;
}

export function listCriteria(modules: AssessmentModule[]): Criterion[] {
  return modules.flatMap((module) => module.criteria);
}

export function findCondition(module: AssessmentModule, code: ConditionCode): Condition | undefined {
  return module.conditions.find((condition) => condition.code === code);
}

/** Returns `modules` in the order of the questionnaire, which differs from the assessor's order. */
export function sortByPosition(modules: AssessmentModule[]): AssessmentModule[] {
  return [...modules].sort((first, second) => first.position - second.position);
}

/** Returns the last day on which a rule set applies, given its exclusive `validTo`. */
export function getLastValidDate(validTo: string): string {
  return addCalendarDays(validTo, -1);
}
