import type { Profile } from '@/lib/profiles/profile';

export function CareLevelSegment(_: { profile: Profile }) {
  return null;
}
