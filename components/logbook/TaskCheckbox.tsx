import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { useSetTaskDone } from '@/hooks/logbook/useEntryActions';
import { getEntryPermissions } from '@/lib/logbook/permissions';
import type { LogEntry } from '@/lib/logbook/types';
import type { Profile } from '@/lib/profiles/profile';

/** Renders nothing for a user who may not tick `task`. */
export function TaskCheckbox({ profile, task }: { profile: Profile; task: LogEntry }) {
  const { t } = useTranslation();
  const setTaskDone = useSetTaskDone(profile.id);
  const { canTick } = getEntryPermissions(task, profile, useSignedInUserId());

  if (!canTick) return null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={task.done}
      aria-label={t('logbook.tasks.checkbox', { task: task.text })}
      onPress={() => setTaskDone(task, !task.done)}
      style={styles.checkbox}
    >
      <Icon
        name={task.done ? 'check-circle' : 'circle-outline'}
        size={28}
        color={task.done ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    marginRight: -spacing.sm,
  },
});
