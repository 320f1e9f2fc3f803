import fc from 'fast-check';

import { EMPTY_ANSWERS, setNoHelpNeeded } from '@/lib/assessment/answers';
import type { Report } from '@/lib/assessment/comparison';
import { listCriteria } from '@/lib/assessment/instrument';
import { scoreAnswers } from '@/lib/assessment/scoring';
import type { Answers, Criterion, DefiniteAnswer, Rules } from '@/lib/assessment/types';

import { modules, ruleSets } from './content';

/** The format of `test/vectors/care-level-answers.json`. */
export type AnswerCase = {
  ruleSet: string;
  hasUrinaryIncontinence: boolean;
  hasFecalIncontinence: boolean;
  answers: Record<string, DefiniteAnswer | undefined>;
};

/** Returns all 64 answers; a criterion that `criteria` omits needs no help. */
export function createAnswers(
  criteria: Answers['criteria'] = {},
  conditions: Answers['conditions'] = {},
): Answers {
  const noHelp = modules.reduce(setNoHelpNeeded, EMPTY_ANSWERS);
  return {
    criteria: { ...noHelp.criteria, ...criteria },
    conditions: { ...noHelp.conditions, ...conditions },
  };
}

export function convertCaseToAnswers(answerCase: AnswerCase): Answers {
  return createAnswers(answerCase.answers as Answers['criteria'], {
    urinary_incontinence: answerCase.hasUrinaryIncontinence,
    fecal_incontinence: answerCase.hasFecalIncontinence,
  });
}

export function createReport(rules: Rules, answers: Answers): Report {
  return { moduleSums: scoreAnswers(rules, answers).modules.map(({ sum }) => sum.min), answers };
}

function createAnswerArbitrary(criterion: Criterion): fc.Arbitrary<DefiniteAnswer> {
  if (criterion.kind === 'choice') return fc.integer({ min: 1, max: criterion.options.length - 1 });
  const periods =
    criterion.weights.perDay === null ? ['perWeek', 'perMonth'] : ['perDay', 'perWeek', 'perMonth'];
  return fc
    .tuple(fc.constantFrom(...periods), fc.integer({ min: 1, max: 4 }))
    .map(([period, count]) => ({ [period]: count }));
}

function createChecklistArbitrary(criteria: Criterion[], maxLength: number) {
  const entries = criteria.map((criterion) =>
    fc.tuple(fc.constant(criterion.number), createAnswerArbitrary(criterion)),
  );
  return fc.array(fc.oneof(...entries), { maxLength });
}

/** Scatters the answers of `moduleNumbers` by up to one option around `severity` (0 to 3). */
function createScatterArbitrary(moduleNumbers: number[], severity: number) {
  const criteria = listCriteria(modules.filter(({ number }) => moduleNumbers.includes(number))).filter(
    ({ number }) => number !== '4.13',
  );
  return fc.tuple(
    ...criteria.map(({ number }) =>
      fc
        .integer({ min: -100, max: 100 })
        .map((offset) => [number, Math.min(3, Math.max(0, Math.round(severity + offset / 100)))] as const),
    ),
  );
}

const severityArbitrary = fc.integer({ min: 30, max: 250 }).map((hundredths) => hundredths / 100);
const [, , behaviorModule, , treatmentModule] = modules;

/** Generates people like those in the vectors: a physical severity, and a cognitive one for six in ten. */
export const answerCaseArbitrary: fc.Arbitrary<AnswerCase> = fc
  .record({
    physical: severityArbitrary,
    cognitive: severityArbitrary,
    percentile: fc.integer({ min: 0, max: 99 }),
  })
  .chain(({ physical, cognitive, percentile }) => {
    const hasCognitiveImpairment = percentile < 60;
    return fc.record({
      ruleSet: fc.constantFrom(...ruleSets.map(({ code }) => code)),
      hasUrinaryIncontinence: fc.constant(physical > 1.5),
      hasFecalIncontinence: fc.constant(physical > 2.1),
      answers: fc
        .tuple(
          createScatterArbitrary([1, 4], physical),
          createScatterArbitrary(hasCognitiveImpairment ? [2] : [], cognitive),
          createScatterArbitrary([6], (physical + (hasCognitiveImpairment ? cognitive : 0)) / 2 + 0.2),
          createChecklistArbitrary(behaviorModule?.criteria ?? [], hasCognitiveImpairment ? 3 : 0),
          createChecklistArbitrary(treatmentModule?.criteria ?? [], 4),
        )
        .map((entryLists) => Object.fromEntries(entryLists.flat())),
    });
  });
