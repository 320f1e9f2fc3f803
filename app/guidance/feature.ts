import type { AppFeature } from '@/app/navigation/types';

export type GuidanceParamList = Record<never, never>;

export const guidanceFeature: AppFeature<keyof GuidanceParamList> = { routes: {} };
