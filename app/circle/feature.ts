import type { AppFeature } from '@/app/navigation/types';

export type CircleParamList = Record<never, never>;

export const circleFeature: AppFeature<keyof CircleParamList> = { routes: {} };
