import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { Mutation } from '@/services/api/generated/types.gen';

import type { Change, QueuedMutation } from './mutations';

const FINAL_ERROR_CODES = ['invalid_input', 'not_entry_author'];

/** Returns undefined for a change that belongs to no profile, or to one that the user cannot see. */
export function findChangeProfile(change: Change, profiles: readonly Profile[]): Profile | undefined {
  return profiles.find(({ id }) => 'profileId' in change && id === change.profileId);
}

/** False while the phone can tell that the server would refuse the mutation again. */
export function canResend({ change, errorCode }: QueuedMutation, profiles: readonly Profile[]): boolean {
  const profile = findChangeProfile(change, profiles);
  if (!profile || FINAL_ERROR_CODES.includes(errorCode ?? '')) return false;
  if (errorCode === 'owner_health_consent_required' && !profile.ownerHasHealthConsent) return false;
  return getCapabilities(profile).canWriteEntries;
}

/**
 * Gives each mutation a new id, because the server repeats its result for an old one. An entry's version is a
 * mutation id, so a `baseVersion` among them is replaced too; otherwise that edit would count as a conflict.
 */
export function renewMutations(mutations: readonly Mutation[], createUuid: () => string): Mutation[] {
  const newIds = new Map<string | null, string>();
  return mutations.map(({ mutationId, updatedAt, change }) => {
    const newId = createUuid();
    newIds.set(mutationId, newId);
    const baseVersion = 'baseVersion' in change && newIds.get(change.baseVersion);
    return { mutationId: newId, updatedAt, change: baseVersion ? { ...change, baseVersion } : change };
  });
}
