import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { List } from '@/components/ui/List';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsPushActive, useSetPushEnabled } from '@/hooks/reminders/usePush';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';
import { REMINDER_KINDS } from '@/lib/reminders/types';

const BADGES = {
  deadline: { icon: 'calendar-clock-outline', tint: 'task' },
  appointment: { icon: 'calendar-account-outline', tint: 'visit' },
  benefit: { icon: 'hand-coin-outline', tint: 'primary' },
  task: { icon: 'checkbox-marked-circle-outline', tint: 'note' },
} as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { disabledKinds, setKindEnabled } = useReminderSettings();
  const isPushEnabled = useIsPushActive();
  const setPushEnabled = useSetPushEnabled();

  return (
    <Screen title={t('application.reminders.title')}>
      <PermissionNotice />
      <Section title={t('application.reminders.section')}>
        <List>
          {REMINDER_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              {...BADGES[kind]}
              title={t(`application.reminders.kinds.${kind}.title`)}
              subtitle={t(`application.reminders.kinds.${kind}.description`)}
              isOn={!disabledKinds.includes(kind)}
              onChange={(isOn) => setKindEnabled(kind, isOn)}
            />
          ))}
        </List>
      </Section>
      <Section title={t('application.reminders.push.section')}>
        <SwitchRow
          icon="bell-ring-outline"
          tint="mood"
          title={t('application.reminders.push.title')}
          subtitle={t('application.reminders.push.description')}
          isOn={isPushEnabled}
          isDisabled={setPushEnabled.isPending}
          onChange={setPushEnabled.run}
        />
      </Section>
      <Note icon="shield-lock-outline" text={t('application.reminders.privacy')} />
    </Screen>
  );
}
