import { useAdapters } from '@/hooks/useAdapters';
import type { Change, QueuedMutation } from '@/lib/sync/mutations';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { enqueueMutation } from '@/redux/mutationQueueSlice';
import { selectPendingMutations } from '@/redux/selectors';

/** Returns a function that queues a change. It resolves once the change is stored, without the network. */
export function useEnqueueChange(): (change: Change) => Promise<void> {
  const dispatch = useAppDispatch();
  const adapters = useAdapters();
  return (change) =>
    dispatch(
      enqueueMutation({ mutationId: adapters.createUuid(), updatedAt: new Date().toISOString(), change }),
    );
}

/** The changes that the server has not answered yet, oldest first. A screen shows them on top of its data. */
export function usePendingMutations(): QueuedMutation[] {
  return useAppSelector(selectPendingMutations);
}
