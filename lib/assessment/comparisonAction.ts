import type { Stage } from '@/lib/application/stage';

import { type Comparison, hasObjectionGrounds } from './comparison';
import type { NoticeMismatch } from './noticeMismatch';

export type ComparisonAction = 'writeReasons' | 'writeObjection' | 'checkModule' | 'findAdvice' | 'finish';

interface Situation {
  comparison: Comparison;
  mismatch: NoticeMismatch | null;
  stage: Stage;
  isPrivatelyInsured: boolean;
}

/** Returns the main action of the comparison's result. Only a result with nothing left to clarify finishes. */
export function chooseComparisonAction({
  comparison,
  mismatch,
  stage,
  isPrivatelyInsured,
}: Situation): ComparisonAction {
  if (hasObjectionGrounds(comparison)) return isPrivatelyInsured ? 'findAdvice' : 'writeReasons';
  if (mismatch?.isNoticeTooLow && stage === 'decided') return 'writeObjection';
  if (comparison.inconsistentModule) return 'checkModule';
  return mismatch ? 'findAdvice' : 'finish';
}
