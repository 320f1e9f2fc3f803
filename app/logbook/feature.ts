import type { AppFeature } from '@/app/navigation/types';
import { useSyncLoop } from '@/hooks/sync/useSyncLoop';

export type LogbookParamList = Record<never, never>;

function LogbookBackground() {
  useSyncLoop();
  return null;
}

export const logbookFeature: AppFeature<keyof LogbookParamList> = {
  routes: {},
  Background: LogbookBackground,
};
