import { scoreModuleSums } from './scoring';
import type { RuleSet } from './types';

type Decision = { decidedCareLevel: number | null; decidedPoints: number | null };
type Result = { careLevel: number; totalPoints: number };

export type NoticeMismatch = {
  reportResult: Result;
  /** A figure that the user did not copy from the notice equals the report's. */
  noticeResult: Result;
  isNoticeTooLow: boolean;
  /** Then the fund used the wrong table, or the recorded application date is wrong. */
  matchesOtherRuleSet: boolean;
};

function matchesDecision({ careLevel, totalPoints }: Result, decision: Decision): boolean {
  return (
    (decision.decidedCareLevel ?? careLevel) === careLevel &&
    (decision.decidedPoints ?? totalPoints) === totalPoints
  );
}

/** Returns `null` if the report's `moduleSums` give the level and the points of the decision notice. */
export function findNoticeMismatch(
  moduleSums: number[],
  decision: Decision,
  { ruleSet, ruleSets }: { ruleSet: RuleSet; ruleSets: RuleSet[] },
): NoticeMismatch | null {
  const reportResult = scoreModuleSums(ruleSet, moduleSums);
  if (matchesDecision(reportResult, decision)) return null;
  const noticeResult = {
    careLevel: decision.decidedCareLevel ?? reportResult.careLevel,
    totalPoints: decision.decidedPoints ?? reportResult.totalPoints,
  };
  return {
    reportResult,
    noticeResult,
    isNoticeTooLow: noticeResult.careLevel < reportResult.careLevel,
    matchesOtherRuleSet: ruleSets.some((other) =>
      matchesDecision(scoreModuleSums(other, moduleSums), decision),
    ),
  };
}
