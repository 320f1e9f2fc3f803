import type { Badge } from '@/components/ui/IconBadge';
import type { ProviderCategory } from '@/lib/providers/types';

export const CATEGORY_BADGES: Record<ProviderCategory, Badge> = {
  day_care: { icon: 'white-balance-sunny', tint: 'task' },
  home_care: { icon: 'hand-heart-outline', tint: 'visit' },
  household_help: { icon: 'basket-outline', tint: 'note' },
  emergency_call: { icon: 'bell-ring-outline', tint: 'health' },
  assistive_device: { icon: 'human-walker', tint: 'mood' },
  counselling: { icon: 'forum-outline', tint: 'primary' },
};
