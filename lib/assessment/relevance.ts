import { getCareLevel, getModuleScale, SCORING_AREAS, type Score } from './scoring';
import type { RuleSet } from './types';

/** Lists the weighted points that the highest of `moduleNumbers` can still reach. */
function listReachablePoints(ruleSet: RuleSet, score: Score, moduleNumbers: readonly number[]): number[] {
  const moduleScores = score.modules.filter(({ moduleNumber }) => moduleNumbers.includes(moduleNumber));
  const floor = Math.max(0, ...moduleScores.map(({ weightedPoints }) => weightedPoints.min));
  const higherPoints = moduleScores.flatMap(({ moduleNumber, weightedPoints }) =>
    getModuleScale(ruleSet, moduleNumber).weightedPoints.filter(
      (points) => floor < points && points <= weightedPoints.max,
    ),
  );
  return [floor, ...higherPoints];
}

function listReachableTotals(ruleSet: RuleSet, score: Score, areas: (readonly number[])[]): number[] {
  return areas.reduce<number[]>(
    (totals, area) => {
      const areaPoints = listReachablePoints(ruleSet, score, area);
      return [...new Set(totals.flatMap((total) => areaPoints.map((points) => total + points)))];
    },
    [0],
  );
}

/**
 * Tells whether the open answers of module `moduleNumber` change the care level for at least one way
 * of answering the other modules. Once false, it stays false whatever is answered next.
 */
export function canModuleChangeLevel(ruleSet: RuleSet, score: Score, moduleNumber: number): boolean {
  const range = score.modules.find((module) => module.moduleNumber === moduleNumber)?.weightedPoints;
  if (!range || score.careLevel.min === score.careLevel.max) return false;

  const areas: (readonly number[])[] = [...SCORING_AREAS];
  const otherAreas = areas.filter((area) => !area.includes(moduleNumber));
  const sameAreaModules = areas
    .filter((area) => area.includes(moduleNumber))
    .flatMap((area) => area.filter((number) => number !== moduleNumber));
  const [areaFloor = 0] = listReachablePoints(ruleSet, score, sameAreaModules);

  return listReachableTotals(ruleSet, score, otherAreas).some(
    (total) =>
      getCareLevel(ruleSet, total + Math.max(areaFloor, range.min)) !==
      getCareLevel(ruleSet, total + Math.max(areaFloor, range.max)),
  );
}
