import { useTranslation } from 'react-i18next';

import { useEnqueueChange } from '@/hooks/sync/useMutationQueue';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useHaptics } from '@/hooks/useHaptics';
import { useToast } from '@/hooks/useToast';
import type { LogEntry } from '@/lib/logbook/types';
import { deleteMatchingDrafts } from '@/redux/draftsSlice';
import { useAppDispatch } from '@/redux/hooks';

/** Returns a function that ticks or unticks a task. A tick offers an undo, since the task then leaves its list. */
export function useSetTaskDone(profileId: string): (task: LogEntry, isDone: boolean) => Promise<void> {
  const { t } = useTranslation();
  const enqueueChange = useEnqueueChange();
  const playTick = useHaptics();
  const { showToast, showError } = useToast();

  return async function setTaskDone(task, isDone) {
    playTick();
    try {
      await enqueueChange({ kind: 'set_task_done', profileId, entryId: task.id, isDone });
      const undo = { label: t('logbook.tasks.undo'), onPress: () => void setTaskDone(task, false) };
      if (isDone) showToast(t('logbook.tasks.doneToast'), undo);
    } catch (error) {
      showError(error, () => setTaskDone(task, isDone));
    }
  };
}

export function useDeleteEntry(profileId: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const enqueueChange = useEnqueueChange();
  const { showToast } = useToast();

  return useAction(async ({ id, version }: LogEntry) => {
    const isConfirmed = await confirm({
      title: t('logbook.deletion.title'),
      text: t('logbook.deletion.text'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await enqueueChange({ kind: 'delete_entry', profileId, entryId: id, baseVersion: version });
    await dispatch(deleteMatchingDrafts(id));
    showToast(t('logbook.deletion.done'));
  });
}
