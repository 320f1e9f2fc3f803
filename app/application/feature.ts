import type { AppFeature } from '@/app/navigation/types';
import { ReminderSync } from '@/components/reminders/ReminderSync';

import { CareApplicationScreen } from './CareApplicationScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type ApplicationParamList = {
  CareApplication: { profileId: string; applicationId: string };
  NotificationSettings: undefined;
};

export const applicationFeature: AppFeature<keyof ApplicationParamList> = {
  routes: {
    CareApplication: { component: CareApplicationScreen },
    NotificationSettings: { component: NotificationSettingsScreen },
  },
  Background: ReminderSync,
};
