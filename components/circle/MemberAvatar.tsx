import { Avatar } from '@/components/ui/Avatar';
import type { TintName } from '@/constants/theme';

const TINTS: readonly TintName[] = ['primary', 'visit', 'mood', 'task', 'health', 'note'];

/** `index` is the member's position in the circle, where the owner comes first. */
export function MemberAvatar({ name, index }: { name: string; index: number }) {
  return <Avatar name={name} tint={TINTS[index % TINTS.length]} />;
}
