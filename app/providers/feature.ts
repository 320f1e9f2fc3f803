import type { AppFeature } from '@/app/navigation/types';

export type ProvidersParamList = Record<never, never>;

export const providersFeature: AppFeature<keyof ProvidersParamList> = { routes: {} };
