import { useWindowDimensions } from 'react-native';

import type { Badge } from '@/components/ui/IconBadge';
import type { Benefit } from '@/lib/benefits/types';

// Below this width, a badge and an amount leave too little room for a word like "Entlastungsbetrag".
const MIN_BADGE_WINDOW_WIDTH = 350;

const DEFAULT_BADGE: Badge = { icon: 'hand-heart-outline', tint: 'primary' };
const RELIEF_BADGE: Badge = { icon: 'broom', tint: 'mood' };
const CARE_HOME_BADGE: Badge = { icon: 'office-building-outline', tint: 'visit' };

const BADGES: Record<string, Badge> = {
  care_allowance: { icon: 'cash-multiple', tint: 'primary' },
  home_care_in_kind: { icon: 'car-outline', tint: 'visit' },
  combination_benefit: { icon: 'scale-balance', tint: 'primary' },
  in_kind_conversion: { icon: 'swap-horizontal', tint: 'mood' },
  day_night_care: { icon: 'white-balance-sunny', tint: 'task' },
  relief_amount: RELIEF_BADGE,
  relief_amount_transitional: RELIEF_BADGE,
  bridging_amount: { icon: 'beach', tint: 'note' },
  substitute_care: { icon: 'account-switch-outline', tint: 'note' },
  short_term_care: { icon: 'bag-suitcase-outline', tint: 'note' },
  acute_home_care: { icon: 'lifebuoy', tint: 'note' },
  consumable_aids: { icon: 'package-variant-closed', tint: 'task' },
  technical_aids: { icon: 'bed-outline', tint: 'visit' },
  emergency_call: { icon: 'alarm-light-outline', tint: 'health' },
  home_adaptation: { icon: 'shower-head', tint: 'visit' },
  digital_care_application: { icon: 'cellphone', tint: 'task' },
  digital_care_support: { icon: 'cellphone-check', tint: 'task' },
  care_counselling: { icon: 'forum-outline', tint: 'visit' },
  advice_visit: { icon: 'home-account', tint: 'task' },
  care_course: { icon: 'school-outline', tint: 'mood' },
  caregiver_social_insurance: { icon: 'piggy-bank-outline', tint: 'health' },
  care_support_allowance: { icon: 'briefcase-clock-outline', tint: 'task' },
  care_leave_subsidy: { icon: 'shield-account-outline', tint: 'visit' },
  caregiver_rehabilitation_care: { icon: 'spa-outline', tint: 'primary' },
  group_home_supplement: { icon: 'home-group', tint: 'mood' },
  group_home_startup_grant: { icon: 'home-plus-outline', tint: 'task' },
  communal_living_grant: { icon: 'home-city-outline', tint: 'note' },
  residential_care: CARE_HOME_BADGE,
  residential_grant_transitional: CARE_HOME_BADGE,
  residential_supplement: { icon: 'percent-outline', tint: 'primary' },
  additional_activation: { icon: 'puzzle-outline', tint: 'task' },
  disability_facility_payment: { icon: 'wheelchair-accessibility', tint: 'note' },
  care_tax_allowance: { icon: 'bank-outline', tint: 'primary' },
  household_tax_reduction: { icon: 'receipt-text-outline', tint: 'mood' },
  care_leave: { icon: 'briefcase-outline', tint: 'task' },
};

export function getBenefitBadge({ code }: Pick<Benefit, 'code'>): Badge {
  return BADGES[code] ?? DEFAULT_BADGE;
}

/** The badge of a row that also shows an amount, if there is room for both. */
export function useBenefitBadge(code: string): Badge | undefined {
  return useWindowDimensions().width < MIN_BADGE_WINDOW_WIDTH ? undefined : getBenefitBadge({ code });
}
