import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useFigureFiller } from '@/hooks/guidance/useFigureFiller';
import { useArticles, useGlossaryTerms, useHelpLines } from '@/hooks/guidance/useLibrary';

/** Fetches the whole library and its amounts at launch, so that all of it can be read offline. */
export function GuidanceBackground() {
  useArticles();
  useGlossaryTerms();
  useHelpLines();
  useArticleProgress();
  useFigureFiller();
  return null;
}
