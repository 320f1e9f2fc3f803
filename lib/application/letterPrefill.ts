import type { LetterValues } from '@/lib/letters/values';

import type { CareApplication } from './stage';

/** The server fills in the newest notice, so a letter about an earlier one has to bring its own dates. */
export function getNoticePrefill(
  application: CareApplication,
  applications: readonly CareApplication[],
): LetterValues | undefined {
  if (applications.find(({ noticeOn }) => noticeOn)?.id === application.id) return undefined;
  const { appliedOn, visitOn, noticeOn, objectionSentOn } = application;
  return { appliedOn, visitOn, noticeOn, objectionSentOn, noticeReference: null };
}
