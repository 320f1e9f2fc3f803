import type { Parser } from '@/lib/input/parseResult';

import { EMPTY_ANSWERS } from './answers';
import { getModuleSum } from './scoring';
import type { AssessmentModule, RuleSet } from './types';

export function getMaxModuleSum(ruleSet: RuleSet, module: AssessmentModule): number {
  return getModuleSum(ruleSet, module, EMPTY_ANSWERS).max;
}

/** Accepts `16`, `16,00` and `16 Punkte`. A fraction is a weighted figure, copied from the wrong line. */
export function createModuleSumParser(maxSum: number): Parser<number> {
  return (text) => {
    const match = /^(\d+)(?:[.,]0*)?\s*(?:punkte?|points?|pkt\.?)?$/i.exec(text.trim());
    if (!match) return { error: 'invalid_module_sum' };
    const sum = Number(match[1]);
    return sum > maxSum ? { error: 'module_sum_too_large' } : { value: sum };
  };
}
