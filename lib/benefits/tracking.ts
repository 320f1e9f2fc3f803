import type { QueuedMutation } from '@/lib/sync/mutations';

import { getPeriodEnd } from './periods';
import type { Benefit, BenefitTracking, TrackingStatus } from './types';

export const TRACKING_STATUSES = ['open', 'applied', 'granted', 'used'] as const satisfies TrackingStatus[];

export function findTracking(
  trackings: readonly BenefitTracking[],
  code: string,
): BenefitTracking | undefined {
  return trackings.find((tracking) => tracking.benefitCode === code);
}

/** "Used" lasts for the period in which it was set; the next period's money is open again. */
export function getTrackingStatus(
  trackings: readonly BenefitTracking[],
  benefit: Benefit,
  date: string,
): TrackingStatus {
  const tracking = findTracking(trackings, benefit.code);
  if (!tracking) return 'open';
  const periodEnd = getPeriodEnd(benefit.period, tracking.statusSetOn);
  return tracking.status === 'used' && periodEnd !== null && periodEnd < date ? 'open' : tracking.status;
}

/** Applies those of `mutations` that track a benefit of `profileId`. */
export function applyTrackingMutations(
  trackings: BenefitTracking[],
  mutations: readonly QueuedMutation[],
  profileId: string,
): BenefitTracking[] {
  return mutations.reduce((result, { change }) => {
    if (change.kind !== 'save_benefit_tracking' || change.profileId !== profileId) return result;
    const { benefitCode, value } = change;
    return [...result.filter((tracking) => tracking.benefitCode !== benefitCode), { benefitCode, ...value }];
  }, trackings);
}
