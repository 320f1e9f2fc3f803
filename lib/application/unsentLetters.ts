import { getBerlinDate } from '@/lib/dates/berlin';
import type { NavigationTarget } from '@/lib/navigation/target';
import type { LetterSummary } from '@/services/api/generated/types.gen';

import type { CareApplication } from './stage';

export type TimelineLetterType =
  | 'initial_application'
  | 'upgrade_request'
  | 'objection'
  | 'objection_reasons'
  | 'assessment_report_request'
  | 'overdue_decision_reminder';

export interface UnsentLetter {
  status: 'none' | 'draft' | 'ready';
  /** Null for a draft, and for a finished letter without a last day, where each day counts. */
  arriveBy: string | null;
  target: NavigationTarget;
}

/** Finds the finished letter that takes the step. One from before the newest notice belongs to an earlier step. */
export function findReadyLetter(
  letters: readonly LetterSummary[],
  letterType: TimelineLetterType,
  applications: readonly CareApplication[],
): LetterSummary | undefined {
  const noticeOn = applications.find((application) => application.noticeOn)?.noticeOn ?? '';
  return letters.find((letter) => {
    // Reasons have a last day only if they also lodge the objection.
    const isObjection = letter.letterType === 'objection_reasons' && letter.arriveBy !== null;
    const isOfType = letter.letterType === letterType || (letterType === 'objection' && isObjection);
    return isOfType && !letter.sentOn && getBerlinDate(letter.updatedAt) >= noticeOn;
  });
}
