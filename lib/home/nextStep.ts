import type { NavigationTarget } from '@/lib/navigation/target';

const PRIORITIES = ['urgent', 'upcoming', 'suggestion'] as const;

/**
 * `urgent`: money or a right is lost soon. `upcoming`: a running matter needs the user next.
 * `suggestion`: worth doing, with no pressure.
 */
export type NextStepPriority = (typeof PRIORITIES)[number];

export interface NextStep {
  id: string;
  priority: NextStepPriority;
  /** `YYYY-MM-DD`. */
  dueOn?: string;
  title: string;
  actionLabel: string;
  target: NavigationTarget;
}

const NO_DUE_DATE = '9999-12-31';

function compareUrgency(first: NextStep, second: NextStep): number {
  return (
    PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority) ||
    (first.dueOn ?? NO_DUE_DATE).localeCompare(second.dueOn ?? NO_DUE_DATE)
  );
}

/** Returns the candidate with the highest priority, then the earliest due date, then the lowest index. */
export function chooseNextStep(candidates: readonly NextStep[]): NextStep | undefined {
  return [...candidates].sort(compareUrgency)[0];
}
