import type { AppFeature } from '@/app/navigation/types';

export type BenefitsParamList = Record<never, never>;

export const benefitsFeature: AppFeature<keyof BenefitsParamList> = { routes: {} };
