import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { useAdapters } from '@/hooks/useAdapters';
import type { LogEntry } from '@/lib/logbook/types';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { markLogbookSeen } from '@/redux/logbookSlice';

/** Whether someone else added `entry` since the last visit. On the first visit nothing is new. */
export function useIsNewEntry(profileId: string, entry: LogEntry): boolean {
  const seenCounter = useAppSelector((state) => state.logbook.seenCounters[profileId] ?? Infinity);
  return useSignedInUserId() !== entry.authorId && entry.createdSequence > seenCounter;
}

/** Ends the visit when the user leaves the calling screen or the app, so that the marks stay while they read. */
export function useLogbookVisit(profileId: string): void {
  const dispatch = useAppDispatch();
  const { appState } = useAdapters();

  useFocusEffect(
    useCallback(() => {
      const endVisit = () => dispatch(markLogbookSeen(profileId));
      const unsubscribe = appState.addListener((status) => status === 'background' && endVisit());
      return () => {
        unsubscribe();
        endVisit();
      };
    }, [appState, dispatch, profileId]),
  );
}
