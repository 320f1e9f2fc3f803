import { getPeriodEnd } from '@/lib/benefits/periods';
import type { CareTimeline } from '@/services/api/generated/types.gen';

/** The server's date, or the month's last day while the cached one is missing or from an earlier month. */
export function getApplyByDate(timeline: CareTimeline | undefined, today: string): string {
  return timeline && timeline.applyByOn >= today
    ? timeline.applyByOn
    : (getPeriodEnd('month', today) ?? today);
}
