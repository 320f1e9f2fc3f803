import type { AppFeature } from '@/app/navigation/types';

export type ApplicationParamList = Record<never, never>;

export const applicationFeature: AppFeature<keyof ApplicationParamList> = { routes: {} };
