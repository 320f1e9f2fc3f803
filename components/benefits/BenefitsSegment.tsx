import type { Profile } from '@/lib/profiles/profile';

export function BenefitsSegment(_: { profile: Profile }) {
  return null;
}
