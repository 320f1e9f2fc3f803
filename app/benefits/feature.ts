import type { AppFeature } from '@/app/navigation/types';

import { BenefitChangesScreen } from './BenefitChangesScreen';
import { BenefitsByLevelScreen } from './BenefitsByLevelScreen';
import { BenefitScreen } from './BenefitScreen';
import { BudgetsScreen } from './BudgetsScreen';
import { CombinationScreen } from './CombinationScreen';

export type BenefitsParamList = {
  /** With `careLevel`, shows the benefit as it would be at that level. Without both options, for the active profile. */
  Benefit: { code: string; profileId?: string; careLevel?: number };
  BenefitsByLevel: { careLevel: number; profileId?: string };
  BenefitChanges: { profileId: string };
  Budgets: { profileId: string };
  Combination: { profileId: string };
};

export const benefitsFeature: AppFeature<keyof BenefitsParamList> = {
  routes: {
    Benefit: { component: BenefitScreen, access: 'public', path: 'benefits/:code' },
    BenefitsByLevel: { component: BenefitsByLevelScreen, access: 'public' },
    BenefitChanges: { component: BenefitChangesScreen },
    Budgets: { component: BudgetsScreen },
    Combination: { component: CombinationScreen },
  },
};
