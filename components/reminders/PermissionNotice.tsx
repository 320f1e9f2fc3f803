import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';
import { useAction } from '@/hooks/useAction';
import type { ReminderKind } from '@/lib/reminders/types';

/**
 * Asks for the permission to notify. Beside a date, pass its `kind`: the notice then stays away
 * once the user has refused the permission or switched that kind off.
 */
export function PermissionNotice({ kind }: { kind?: ReminderKind }) {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  const { disabledKinds } = useReminderSettings();
  const request = useAction(requestPermission);

  if (status === undefined || status === 'granted') return null;
  if (kind && (status === 'denied' || disabledKinds.includes(kind))) return null;
  return (
    <Notice
      icon={status === 'denied' ? 'bell-off-outline' : 'bell-outline'}
      tint={status === 'denied' ? 'task' : 'primary'}
      title={t(`application.reminders.permission.${status}.title`)}
      text={t(`application.reminders.permission.${status}.text`)}
      action={{ label: t(`application.reminders.permission.${status}.action`), onPress: request.run }}
    />
  );
}
