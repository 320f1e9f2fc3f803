import { usePushRegistration } from '@/hooks/reminders/usePush';
import { useReminders } from '@/hooks/reminders/useReminders';
import { useReminderScheduling, useReminderTaps } from '@/hooks/reminders/useReminderSync';

export function ReminderSync() {
  const reminders = useReminders();
  useReminderScheduling(reminders);
  useReminderTaps(reminders);
  usePushRegistration();
  return null;
}
