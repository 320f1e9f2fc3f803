import { FREQUENCY_PERIODS, getAnswer, isHelpNeeded, isSpecialNeedPossible } from './answers';
import type { Answers, AssessmentModule, Criterion, DefiniteAnswer, Range, Rules, RuleSet } from './types';

/** § 15(3) SGB XI: the module numbers of each summand. Of modules 2 and 3 only the higher counts. */
export const SCORING_AREAS = [[1], [2, 3], [4], [5], [6]] as const;

/** Criteria whose scores are added and then converted to points of their module together. */
export type ScoreGroup = { criteria: Criterion[]; convertToPoints: (score: number) => number };

export type ModuleScore = { moduleNumber: number; sum: Range; weightedPoints: Range };

/** Every figure is a range, whose ends are equal once all criteria have a definite answer. */
export type Score = { modules: ModuleScore[]; totalPoints: Range; careLevel: Range };

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function isExact(range: Range): boolean {
  return range.min === range.max;
}

function mapRange(range: Range, convert: (value: number) => number): Range {
  return { min: convert(range.min), max: convert(range.max) };
}

function sumRanges(ranges: Range[]): Range {
  return { min: sumValues(ranges.map(({ min }) => min)), max: sumValues(ranges.map(({ max }) => max)) };
}

function countReached(minimums: number[], value: number): number {
  return minimums.filter((minimum) => minimum <= value).length;
}

function lookUpPoints(minimums: number[], points: number[], value: number): number {
  return points[countReached(minimums, value) - 1] ?? 0;
}

export function getModuleScale(ruleSet: RuleSet, moduleNumber: number): RuleSet['moduleScales'][number] {
  const scale = ruleSet.moduleScales.find((candidate) => candidate.moduleNumber === moduleNumber);
  if (!scale) throw new Error(`Rule set ${ruleSet.code} has no scale for moduleNumber=${moduleNumber}.`);
  return scale;
}

export function getWeightedPoints(ruleSet: RuleSet, moduleNumber: number, sum: number): number {
  const { minimumSums, weightedPoints } = getModuleScale(ruleSet, moduleNumber);
  return lookUpPoints(minimumSums, weightedPoints, sum);
}

/** Returns 0 where `totalPoints` reach no care level. */
export function getCareLevel(ruleSet: RuleSet, totalPoints: number): number {
  return countReached(ruleSet.careLevelThresholds, totalPoints);
}

/** Returns a choice's points, or a frequency as the integer that its group's scale expects. */
export function scoreAnswer(criterion: Criterion, answer: DefiniteAnswer): number {
  if (typeof answer === 'number') {
    return criterion.kind === 'choice' ? (criterion.options[answer]?.points ?? 0) : 0;
  }
  if (criterion.kind === 'choice') return 0;
  return sumValues(
    FREQUENCY_PERIODS.map((period) => (answer[period] ?? 0) * (criterion.weights[period] ?? 0)),
  );
}

function getScoreRange(criterion: Criterion, answers: Answers): Range {
  const answer = getAnswer(criterion, answers);
  if (answer !== undefined && typeof answer !== 'string') {
    const score = scoreAnswer(criterion, answer);
    return { min: score, max: score };
  }
  if (criterion.kind === 'frequency') return { min: 0, max: Infinity };
  // A ticked checklist item excludes the first option, "no help needed".
  const points = criterion.options.slice(isHelpNeeded(answer) ? 1 : 0).map((option) => option.points);
  return { min: Math.min(...points), max: Math.max(...points) };
}

export function listScoreGroups(ruleSet: RuleSet, module: AssessmentModule): ScoreGroup[] {
  const frequencyGroups = ruleSet.frequencyScales.map(({ code, minimumScores, points }) => ({
    criteria: module.criteria.filter(
      (criterion) => criterion.kind === 'frequency' && criterion.group === code,
    ),
    convertToPoints: (score: number) => lookUpPoints(minimumScores, points, score),
  }));
  const choiceGroup = {
    criteria: module.criteria.filter((criterion) => criterion.kind === 'choice'),
    convertToPoints: (score: number) => score,
  };
  return [...frequencyGroups, choiceGroup].filter((group) => group.criteria.length > 0);
}

export function getGroupScore(group: ScoreGroup, answers: Answers): Range {
  return sumRanges(group.criteria.map((criterion) => getScoreRange(criterion, answers)));
}

export function getGroupPoints(group: ScoreGroup, answers: Answers): Range {
  return mapRange(getGroupScore(group, answers), group.convertToPoints);
}

export function getModuleSum(ruleSet: RuleSet, module: AssessmentModule, answers: Answers): Range {
  return sumRanges(listScoreGroups(ruleSet, module).map((group) => getGroupPoints(group, answers)));
}

export function getAreaPoints(moduleScores: ModuleScore[], moduleNumbers: readonly number[]): Range {
  const ranges = moduleScores
    .filter(({ moduleNumber }) => moduleNumbers.includes(moduleNumber))
    .map(({ weightedPoints }) => weightedPoints);
  return { min: Math.max(...ranges.map(({ min }) => min)), max: Math.max(...ranges.map(({ max }) => max)) };
}

export function getMaxAreaPoints(ruleSet: RuleSet, moduleNumbers: readonly number[]): number {
  return Math.max(
    ...moduleNumbers.flatMap((moduleNumber) => getModuleScale(ruleSet, moduleNumber).weightedPoints),
  );
}

export function getMaxTotalPoints(ruleSet: RuleSet): number {
  return sumValues(SCORING_AREAS.map((area) => getMaxAreaPoints(ruleSet, area)));
}

function scoreSumRanges(ruleSet: RuleSet, sums: Range[]): Score {
  const modules = sums.map((sum, index) => ({
    moduleNumber: index + 1,
    sum,
    weightedPoints: mapRange(sum, (value) => getWeightedPoints(ruleSet, index + 1, value)),
  }));
  const totalPoints = sumRanges(SCORING_AREAS.map((area) => getAreaPoints(modules, area)));
  return {
    modules,
    totalPoints,
    careLevel: mapRange(totalPoints, (points) => getCareLevel(ruleSet, points)),
  };
}

/** `moduleSums` holds the unweighted sums of modules 1 to 6, as an assessor's report lists them. */
export function scoreModuleSums(
  ruleSet: RuleSet,
  moduleSums: number[],
): { totalPoints: number; careLevel: number } {
  const score = scoreSumRanges(
    ruleSet,
    moduleSums.map((sum) => ({ min: sum, max: sum })),
  );
  return { totalPoints: score.totalPoints.min, careLevel: score.careLevel.min };
}

export function hasSpecialNeed(modules: AssessmentModule[], answers: Answers): boolean | 'unknown' {
  if (!modules.some((module) => isSpecialNeedPossible(module, answers))) return false;
  return answers.conditions.special_need ?? 'unknown';
}

export function scoreAnswers({ modules, ruleSet }: Rules, answers: Answers): Score {
  const score = scoreSumRanges(
    ruleSet,
    modules.map((module) => getModuleSum(ruleSet, module, answers)),
  );
  const specialNeed = hasSpecialNeed(modules, answers);
  if (specialNeed === false) return score;
  // § 15(4) SGB XI: the special need constellation gives the highest level whatever the points.
  const highestLevel = ruleSet.careLevelThresholds.length;
  return {
    ...score,
    careLevel: { min: specialNeed === true ? highestLevel : score.careLevel.min, max: highestLevel },
  };
}

/** True when the special need constellation, and not the points, gives the level of `score`. */
export function isLevelAbovePoints(ruleSet: RuleSet, score: Score): boolean {
  return score.careLevel.min > getCareLevel(ruleSet, score.totalPoints.min);
}
