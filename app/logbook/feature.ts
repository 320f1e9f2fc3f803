import type { AppFeature } from '@/app/navigation/types';

export type LogbookParamList = Record<never, never>;

export const logbookFeature: AppFeature<keyof LogbookParamList> = { routes: {} };
