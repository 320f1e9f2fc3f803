import type { AppFeature } from '@/app/navigation/types';

import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = { Settings: undefined };

export const settingsFeature: AppFeature<keyof SettingsParamList> = {
  routes: { Settings: { component: SettingsScreen } },
};
