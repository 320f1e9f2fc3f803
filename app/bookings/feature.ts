import type { AppFeature } from '@/app/navigation/types';

export type BookingsParamList = Record<never, never>;

export const bookingsFeature: AppFeature<keyof BookingsParamList> = { routes: {} };
