import { getDefiniteAnswer, getNoHelpAnswer } from './answers';
import {
  getCareLevel,
  getGroupScore,
  getModuleSum,
  getWeightedPoints,
  hasSpecialNeed,
  isExact,
  listScoreGroups,
  scoreAnswer,
  scoreAnswers,
  scoreModuleSums,
  SCORING_AREAS,
  sumValues,
  type Score,
  type ScoreGroup,
} from './scoring';
import type { Answers, AssessmentModule, Criterion, DefiniteAnswer, Rules } from './types';

/** An assessor's report: the sums of modules 1 to 6, and the criteria of the modules that differ. */
export type Report = { moduleSums: number[]; answers: Answers };

export type Difference = {
  criterion: Criterion;
  reportAnswer: DefiniteAnswer;
  ownAnswer: DefiniteAnswer;
  /** Positive where the family's answer scores higher than the assessor's. */
  scoreGain: number;
};

/** The report's result if the family's answers applied in `differences`. */
export type Outcome = { differences: Difference[]; totalPoints: number; careLevel: number };

/** Maps each reachable value to the fewest differences that reach it. */
type Selections = Map<number, Difference[]>;

const addValues = (first: number, second: number) => first + second;

export function listDifferingModules(
  rules: Rules,
  ownAnswers: Answers,
  moduleSums: number[],
): AssessmentModule[] {
  return rules.modules.filter((module) => {
    const ownSum = getModuleSum(rules.ruleSet, module, ownAnswers);
    return !isExact(ownSum) || ownSum.min !== moduleSums[module.number - 1];
  });
}

/** Fills the criteria of `module` that `reportAnswers` lacks with the family's answers, as a starting point. */
export function prefillReportAnswers(
  reportAnswers: Answers,
  module: AssessmentModule,
  ownAnswers: Answers,
): Answers {
  const criteria = module.criteria.map((criterion) => [
    criterion.number,
    getDefiniteAnswer(criterion, ownAnswers) ?? getNoHelpAnswer(criterion),
  ]);
  return {
    criteria: { ...Object.fromEntries(criteria), ...reportAnswers.criteria },
    // A report lists 4.11 and 4.12 with the points that count, so their conditions hold.
    conditions: { urinary_incontinence: true, fecal_incontinence: true },
  };
}

/** A criterion that the family answered as unknown is never a difference. */
export function listDifferences(rules: Rules, ownAnswers: Answers, report: Report): Difference[] {
  return listDifferingModules(rules, ownAnswers, report.moduleSums)
    .flatMap((module) => module.criteria)
    .flatMap((criterion) => {
      const ownAnswer = getDefiniteAnswer(criterion, ownAnswers);
      const reportAnswer = getDefiniteAnswer(criterion, report.answers);
      if (ownAnswer === null || reportAnswer === null) return [];
      const scoreGain = scoreAnswer(criterion, ownAnswer) - scoreAnswer(criterion, reportAnswer);
      return scoreGain === 0 ? [] : [{ criterion, reportAnswer, ownAnswer, scoreGain }];
    });
}

function filterByGroup(differences: Difference[], group: ScoreGroup): Difference[] {
  return differences.filter(({ criterion }) => group.criteria.includes(criterion));
}

function getPointsGain(group: ScoreGroup, report: Report, groupDifferences: Difference[]): number {
  const reportScore = getGroupScore(group, report.answers).min;
  const scoreGain = sumValues(groupDifferences.map((difference) => difference.scoreGain));
  return group.convertToPoints(reportScore + scoreGain) - group.convertToPoints(reportScore);
}

export function applyDifferences(rules: Rules, report: Report, differences: Difference[]): Outcome {
  const moduleSums = rules.modules.map((module) => {
    const gains = listScoreGroups(rules.ruleSet, module).map((group) =>
      getPointsGain(group, report, filterByGroup(differences, group)),
    );
    return (report.moduleSums[module.number - 1] ?? 0) + sumValues(gains);
  });
  return { differences, ...scoreModuleSums(rules.ruleSet, moduleSums) };
}

function keepSmallest(candidates: [number, Difference[]][]): Selections {
  const selections: Selections = new Map();
  for (const [value, differences] of candidates) {
    if (differences.length < (selections.get(value)?.length ?? Infinity)) selections.set(value, differences);
  }
  return selections;
}

function combineSelections(
  parts: Selections[],
  combine: (first: number, second: number) => number,
): Selections {
  return parts.reduce((combined, part) =>
    keepSmallest(
      [...combined].flatMap(([firstValue, first]) =>
        [...part].map(([secondValue, second]): [number, Difference[]] => [
          combine(firstValue, secondValue),
          [...first, ...second],
        ]),
      ),
    ),
  );
}

/** Within a group the largest gains are always the best choice, so only their prefixes are candidates. */
function selectByPointsGain(group: ScoreGroup, report: Report, differences: Difference[]): Selections {
  const sorted = filterByGroup(differences, group).sort(
    (first, second) => second.scoreGain - first.scoreGain,
  );
  const prefixes = Array.from({ length: sorted.length + 1 }, (_, count) => sorted.slice(0, count));
  return keepSmallest(prefixes.map((prefix) => [getPointsGain(group, report, prefix), prefix]));
}

function selectByWeightedPoints(
  { ruleSet }: Rules,
  module: AssessmentModule,
  report: Report,
  differences: Difference[],
): Selections {
  const reportSum = report.moduleSums[module.number - 1] ?? 0;
  const groups = listScoreGroups(ruleSet, module).map((group) =>
    selectByPointsGain(group, report, differences),
  );
  return keepSmallest(
    [...combineSelections(groups, addValues)].map(([gain, selection]) => [
      getWeightedPoints(ruleSet, module.number, reportSum + gain),
      selection,
    ]),
  );
}

/** Returns the smallest subset of `differences` that raises the report's level, or `null` if none does. */
export function findDecisiveDifferences(
  rules: Rules,
  report: Report,
  differences: Difference[],
): Outcome | null {
  const gains = differences.filter(({ scoreGain }) => scoreGain > 0);
  const areas = SCORING_AREAS.map((moduleNumbers: readonly number[]) => {
    const modules = rules.modules.filter(({ number }) => moduleNumbers.includes(number));
    return combineSelections(
      modules.map((module) => selectByWeightedPoints(rules, module, report, gains)),
      Math.max,
    );
  });
  const reportLevel = scoreModuleSums(rules.ruleSet, report.moduleSums).careLevel;
  const [best] = [...combineSelections(areas, addValues)]
    .map(([totalPoints, selection]) => ({
      differences: gains.filter((difference) => selection.includes(difference)),
      totalPoints,
      careLevel: getCareLevel(rules.ruleSet, totalPoints),
    }))
    .filter(({ careLevel }) => careLevel > reportLevel)
    .sort(
      (first, second) =>
        first.differences.length - second.differences.length || second.totalPoints - first.totalPoints,
    );
  return best ?? null;
}

export type Comparison = {
  reportResult: { totalPoints: number; careLevel: number };
  ownScore: Score;
  decisiveOutcome: Outcome | null;
  /** The result if every difference in the family's favour applied. */
  bestOutcome: Outcome;
  /** The differences outside `decisiveOutcome`, in either direction. */
  otherDifferences: Difference[];
  /** The family states the special need constellation, and the report's points stay below its level. */
  isSpecialNeedDisputed: boolean;
  /** The first module whose entered criteria do not add up to its sum, so that differences may be missing. */
  inconsistentModule: AssessmentModule | undefined;
};

export function hasObjectionGrounds({ decisiveOutcome, isSpecialNeedDisputed }: Comparison): boolean {
  return decisiveOutcome !== null || isSpecialNeedDisputed;
}

export function compareWithReport(rules: Rules, ownAnswers: Answers, report: Report): Comparison {
  const differences = listDifferences(rules, ownAnswers, report);
  const decisiveOutcome = findDecisiveDifferences(rules, report, differences);
  const reportResult = scoreModuleSums(rules.ruleSet, report.moduleSums);
  const ownScore = scoreAnswers(rules, ownAnswers);
  return {
    reportResult,
    ownScore,
    decisiveOutcome,
    bestOutcome: applyDifferences(
      rules,
      report,
      differences.filter(({ scoreGain }) => scoreGain > 0),
    ),
    otherDifferences: differences.filter((difference) => !decisiveOutcome?.differences.includes(difference)),
    isSpecialNeedDisputed:
      hasSpecialNeed(rules.modules, ownAnswers) === true && reportResult.careLevel < ownScore.careLevel.min,
    inconsistentModule: listDifferingModules(rules, ownAnswers, report.moduleSums).find(
      (module) =>
        getModuleSum(rules.ruleSet, module, report.answers).min !== report.moduleSums[module.number - 1],
    ),
  };
}
