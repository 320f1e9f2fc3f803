import type { CareLevel, ProfilePublic } from '@/services/api/generated/types.gen';

export type Profile = ProfilePublic;

export interface Capabilities {
  /** Edit the profile, and see and change its assessments, letters, expenses, bookings and circle. */
  canManage: boolean;
  canWriteEntries: boolean;
}

export function getCapabilities({ role }: Pick<Profile, 'role'>): Capabilities {
  return { canManage: role === 'owner', canWriteEntries: role !== 'viewer' };
}

/** Returns 1 to 5, or null for `none` and `applied`. */
export function getCareLevelNumber(careLevel: CareLevel): number | null {
  return careLevel === 'none' || careLevel === 'applied' ? null : Number(careLevel);
}

/** True when the user is the person in care. */
export function isOwnProfile({ relation, role }: Pick<Profile, 'relation' | 'role'>): boolean {
  return relation === 'self' && role === 'owner';
}

/** Options for `t` that fill `{{name}}`, and select a key's `_self` variant on the user's own profile. */
export function getPersonOptions(profile: Pick<Profile, 'displayName' | 'relation' | 'role'>): {
  name: string;
  context: 'self' | undefined;
} {
  return { name: profile.displayName, context: isOwnProfile(profile) ? 'self' : undefined };
}

/** Returns the chosen profile, or the first unarchived one if that is gone or archived. */
export function selectActiveProfile(
  profiles: readonly Profile[],
  chosenId: string | null,
): Profile | undefined {
  const candidates = profiles.filter((profile) => !profile.archived);
  return candidates.find((profile) => profile.id === chosenId) ?? candidates[0];
}
