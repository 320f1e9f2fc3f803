import type { LocalizedText } from '@/services/api/generated/types.gen';

import type { Article } from './types';

const WORDS_PER_MINUTE = 180;

export function getReadingMinutes(article: Article, language: keyof LocalizedText): number {
  const texts = [article.bodyMarkdown, ...article.steps.map((step) => step.text)];
  const wordCount = texts.reduce((count, text) => count + text[language].split(/\s+/).length, 0);
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
