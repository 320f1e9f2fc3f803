import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivateProfile } from '@/hooks/profiles/useProfiles';
import { useAdapters } from '@/hooks/useAdapters';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useToday } from '@/hooks/useToday';
import { getLinkPath, type PlannedNotification, planNotifications } from '@/lib/reminders/planNotifications';
import type { Reminder } from '@/lib/reminders/types';

import { useNotificationPermission } from './useNotificationPermission';
import { useReminderSettings } from './useReminderSettings';

/** Keeps the phone's pending notifications equal to `reminders`. */
export function useReminderScheduling(reminders: readonly Reminder[]): void {
  const { t, i18n } = useTranslation();
  const { notifications, crashReporter } = useAdapters();
  const { disabledKinds } = useReminderSettings();
  const { status } = useNotificationPermission();
  const today = useToday();

  function getTexts(wording: PlannedNotification['wording'], count: number): { title: string; body: string } {
    if (wording === 'fundLimit')
      return {
        title: t('application.reminders.fundLimit.title'),
        body: t('application.reminders.fundLimit.body'),
      };
    return {
      title: t(`application.reminders.kinds.${wording}.notification`),
      body: t(`application.reminders.kinds.${wording}.${count === 0 ? 'today' : 'ahead'}`, { count }),
    };
  }

  const scheduleNotifications = useEffectEvent(() => {
    const planned = planNotifications(reminders, { now: new Date(), disabledKinds });
    const scheduled = planned.map(({ wording, leadDayCount: count, ...notification }) => ({
      ...notification,
      ...getTexts(wording, count),
    }));
    notifications.replaceReminders(scheduled).catch(crashReporter.reportError);
  });

  // The sources return new arrays on each render, so the effect depends on their content.
  // It also runs daily, because the phone holds only the soonest notifications.
  const serializedReminders = JSON.stringify(reminders);
  useEffect(() => {
    if (status === 'granted') scheduleNotifications();
  }, [serializedReminders, disabledKinds, status, today, i18n.language]);
}

/** Opens the step of a tapped notification. A reminder that no longer exists opens Home. */
export function useReminderTaps(reminders: readonly Reminder[]): void {
  const { notifications } = useAdapters();
  const activateProfile = useActivateProfile();
  const openTarget = useOpenTarget();

  const openReminder = useEffectEvent((linkPath: string) => {
    const reminder = reminders.find((candidate) => getLinkPath(candidate) === linkPath);
    if (reminder?.profileId) activateProfile(reminder.profileId);
    openTarget(reminder?.target ?? { screen: 'Main', params: { screen: 'Home' } });
  });

  useEffect(() => notifications.addTapListener((linkPath) => openReminder(linkPath)), [notifications]);
}
