import type { IconName } from '@/components/ui/Icon';
import type { Badge } from '@/components/ui/IconBadge';

const FALLBACK_BADGE: Badge = { icon: 'clipboard-text-outline', tint: 'primary' };

const MODULE_BADGES: Record<number, Badge> = {
  1: { icon: 'walk', tint: 'visit' },
  2: { icon: 'head-lightbulb-outline', tint: 'mood' },
  3: { icon: 'head-heart-outline', tint: 'mood' },
  4: { icon: 'hand-wash-outline', tint: 'note' },
  5: { icon: 'medical-bag', tint: 'health' },
  6: { icon: 'account-group-outline', tint: 'task' },
};

const CRITERION_ICONS: Record<string, IconName> = {
  '1.1': 'bed-outline',
  '1.2': 'seat-outline',
  '1.3': 'sofa-single-outline',
  '1.5': 'stairs',
  '2.1': 'account-search-outline',
  '2.2': 'map-marker-outline',
  '2.3': 'clock-outline',
  '2.5': 'coffee-outline',
  '2.8': 'alert-outline',
  '2.10': 'ear-hearing',
  '2.11': 'forum-outline',
  '3.2': 'weather-night',
  '4.2': 'toothbrush-paste',
  '4.4': 'shower-head',
  '4.5': 'tshirt-crew-outline',
  '4.6': 'shoe-formal',
  '4.7': 'silverware-fork-knife',
  '4.8': 'bowl-mix-outline',
  '4.9': 'cup-water',
  '4.10': 'toilet',
  '4.11': 'water-outline',
  '4.12': 'paper-roll-outline',
  '4.13': 'iv-bag',
  '5.1': 'pill',
  '5.2': 'needle',
  '5.6': 'heart-pulse',
  '5.8': 'bandage',
  '5.13': 'stethoscope',
  '5.16': 'food-apple-outline',
  '6.1': 'sun-clock-outline',
  '6.2': 'sleep',
  '6.3': 'puzzle-outline',
  '6.4': 'calendar-outline',
  '6.6': 'phone-outline',
};

export function getModuleBadge(moduleNumber: number): Badge {
  return MODULE_BADGES[moduleNumber] ?? FALLBACK_BADGE;
}

export function getCriterionBadge(criterionNumber: string): Badge {
  const { icon, tint } = getModuleBadge(parseInt(criterionNumber, 10));
  return { icon: CRITERION_ICONS[criterionNumber] ?? icon, tint };
}
