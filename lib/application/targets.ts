import type { NavigationTarget } from '@/lib/navigation/target';
import type { CareTimeline } from '@/services/api/generated/types.gen';

import type { CareApplication } from './stage';

export const TIMELINE_TARGET: NavigationTarget = {
  screen: 'Main',
  params: { screen: 'Entitlements', params: { segment: 'careLevel' } },
};

export const BENEFITS_TARGET: NavigationTarget = {
  screen: 'Main',
  params: { screen: 'Entitlements', params: { segment: 'benefits' } },
};

/** The tab shows the latest application; an earlier one has a screen of its own. */
export function getApplicationTarget(
  application: CareApplication,
  { profileId, timeline }: { profileId: string; timeline: CareTimeline },
): NavigationTarget {
  if (application.id === timeline.applications[0]?.id) return TIMELINE_TARGET;
  return { screen: 'CareApplication', params: { profileId, applicationId: application.id } };
}
