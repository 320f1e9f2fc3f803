import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { updateQueryData } from '@/hooks/sync/updateQueryData';
import { useEnqueueChange, usePendingMutations } from '@/hooks/sync/useMutationQueue';
import { useHaptics } from '@/hooks/useHaptics';
import { useToast } from '@/hooks/useToast';
import { applyProgressMutations, indexProgress } from '@/lib/guidance/progress';
import type { ProgressByArticle } from '@/lib/guidance/types';
import type { Change, QueuedMutation } from '@/lib/sync/mutations';
import { listArticleProgressOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useArticleProgress(): ProgressByArticle {
  const { data: rows } = useQuery({ ...listArticleProgressOptions(), enabled: useIsSignedIn() });
  const mutations = usePendingMutations();
  return useMemo(() => indexProgress(applyProgressMutations(rows ?? [], mutations)), [rows, mutations]);
}

export async function cacheAppliedProgress(
  queryClient: QueryClient,
  mutations: QueuedMutation[],
): Promise<void> {
  if (!mutations.some(({ change }) => 'articleId' in change)) return;
  await updateQueryData(queryClient, listArticleProgressOptions().queryKey, (rows = []) =>
    applyProgressMutations(rows, mutations),
  );
}

interface ProgressActions {
  setStepDone: (articleId: string, stepId: number, isDone: boolean) => void;
  setBookmarked: (articleId: string, bookmarked: boolean) => void;
}

export function useProgressActions(): ProgressActions {
  const enqueueChange = useEnqueueChange();
  const playTick = useHaptics();
  const { showError } = useToast();

  function saveChange(change: Change): void {
    playTick();
    enqueueChange(change).catch((error: unknown) => showError(error, () => saveChange(change)));
  }

  return {
    setStepDone: (articleId, stepId, isDone) =>
      saveChange({ kind: 'set_article_step', articleId, stepId, isDone }),
    setBookmarked: (articleId, bookmarked) =>
      saveChange({ kind: 'set_article_bookmark', articleId, bookmarked }),
  };
}
