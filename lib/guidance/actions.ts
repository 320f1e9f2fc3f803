import type { NavigationTarget } from '@/lib/navigation/target';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import type { Article } from './types';

/** True for the first application once the profile has applied or has a care level. */
export function isActionOutdated(
  action: Article['action'],
  { careLevel }: Pick<Profile, 'careLevel'>,
): boolean {
  return action?.kind === 'letter' && action.code === 'initial_application' && careLevel !== 'none';
}

/** Returns where an article's closing button leads, or null if this user has nothing to do there. */
export function getActionTarget(
  action: Article['action'],
  profile: Pick<Profile, 'id' | 'role' | 'careLevel'> | undefined,
): NavigationTarget | null {
  if (!action) return null;
  const { kind, code } = action;
  const ownProfile = profile && getCapabilities(profile).canManage ? profile : undefined;
  switch (kind) {
    case 'assessment':
      return { screen: 'Assessment', params: { profileId: ownProfile?.id } };
    case 'letter':
      if (!code || !ownProfile || isActionOutdated(action, ownProfile)) return null;
      return { screen: 'Letter', params: { profileId: ownProfile.id, letterType: code } };
    case 'benefit':
      return code ? { screen: 'Benefit', params: { code } } : null;
    case 'providers':
      if (!profile) return null;
      return { screen: 'Main', params: { screen: 'Providers', params: { category: code ?? undefined } } };
  }
}
