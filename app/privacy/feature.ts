import type { AppFeature } from '@/app/navigation/types';

export type PrivacyParamList = Record<never, never>;

export const privacyFeature: AppFeature<keyof PrivacyParamList> = { routes: {} };
