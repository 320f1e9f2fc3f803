import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { useHaptics } from '@/hooks/useHaptics';
import { useToast } from '@/hooks/useToast';
import { applyProgressChange, indexProgress } from '@/lib/guidance/progress';
import type { ProgressByArticle, ProgressChange } from '@/lib/guidance/types';
import { listArticleProgressOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { setArticleBookmark, setArticleStep } from '@/services/api/generated/sdk.gen';

export function useArticleProgress(): ProgressByArticle {
  return (
    useQuery({ ...listArticleProgressOptions(), enabled: useIsSignedIn(), select: indexProgress }).data ?? {}
  );
}

interface ProgressActions {
  setStepDone: (articleId: string, stepId: number, isDone: boolean) => void;
  setBookmarked: (articleId: string, bookmarked: boolean) => void;
}

export function useProgressActions(): ProgressActions {
  const queryClient = useQueryClient();
  const playTick = useHaptics();
  const { showError } = useToast();

  async function saveChange(change: ProgressChange): Promise<void> {
    playTick();
    const path = { article_id: change.articleId };
    try {
      if ('bookmarked' in change) await setArticleBookmark({ path, body: change });
      else await setArticleStep({ path: { ...path, step_id: change.stepId }, body: change });
      queryClient.setQueryData(listArticleProgressOptions().queryKey, (rows = []) =>
        applyProgressChange(rows, change),
      );
    } catch (error) {
      showError(error, () => saveChange(change));
    }
  }

  return {
    setStepDone: (articleId, stepId, isDone) =>
      void saveChange({ articleId, stepId, isDone, changedAt: new Date().toISOString() }),
    setBookmarked: (articleId, bookmarked) => void saveChange({ articleId, bookmarked }),
  };
}
