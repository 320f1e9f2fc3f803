import { useAction } from '@/hooks/useAction';
import type { ReminderKind } from '@/lib/reminders/types';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { setReminderKindEnabled } from '@/redux/reminderSettingsSlice';

interface ReminderSettings {
  disabledKinds: ReminderKind[];
  setKindEnabled: (kind: ReminderKind, isEnabled: boolean) => Promise<void>;
}

/** Reminders are scheduled by the phone, so their settings belong to this phone. */
export function useReminderSettings(): ReminderSettings {
  const dispatch = useAppDispatch();
  const disabledKinds = useAppSelector((state) => state.reminderSettings.disabledKinds);
  const { run } = useAction((kind: ReminderKind, isEnabled: boolean) =>
    dispatch(setReminderKindEnabled(kind, isEnabled)),
  );
  return { disabledKinds, setKindEnabled: run };
}
