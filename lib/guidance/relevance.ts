import { getCareLevelNumber, isOwnProfile, type Profile } from '@/lib/profiles/profile';
import type { Topic } from '@/services/api/generated/types.gen';

import { isActionOutdated } from './actions';
import { isFinished } from './progress';
import type { Article, ProgressByArticle } from './types';

type Situation = Pick<Profile, 'careLevel' | 'topics' | 'relation' | 'role'>;

export interface Recommendation {
  article: Article;
  /** The profile's topic that selected the article. Without one, the care level did. */
  topic: Topic | undefined;
}

function findMatchingTopic(article: Article, { topics }: Situation): Topic | undefined {
  return article.tags.find((tag) => topics.includes(tag));
}

function isAboutCaregivers({ category, tags }: Article): boolean {
  return category === 'self_care' || tags[0] === 'working_caregiver';
}

/** Articles on paperwork fit any reader. The others tell a caregiver what to do. */
export function isAddressedToCaregivers(article: Article): boolean {
  return article.category !== 'paperwork' || isAboutCaregivers(article);
}

function fitsSituation(article: Article, situation: Situation): boolean {
  if (isOwnProfile(situation) && isAboutCaregivers(article)) return false;
  const isListed = article.careLevels.includes(getCareLevelNumber(situation.careLevel) ?? 0);
  // Level 0 covers both "none" and "applied", and an applicant needs no advice on applying.
  const isAboutApplying =
    isActionOutdated(article.action, situation) && !findMatchingTopic(article, situation);
  return isListed && !isAboutApplying;
}

/** The care level outranks the topics, and an article's first tag outranks its others. The audience breaks ties. */
function getRelevance(article: Article, situation: Situation): number {
  const topic = findMatchingTopic(article, situation);
  const topicRelevance = topic === undefined ? 0 : topic === article.tags[0] ? 2 : 1;
  const audienceRelevance = isOwnProfile(situation) && !isAddressedToCaregivers(article) ? 0.5 : 0;
  return (fitsSituation(article, situation) ? 3 : 0) + topicRelevance + audienceRelevance;
}

export function sortByRelevance(articles: readonly Article[], situation: Situation): Article[] {
  return [...articles].sort(
    (first, second) =>
      getRelevance(second, situation) - getRelevance(first, situation) || first.position - second.position,
  );
}

/** Returns the most relevant article for the care level that the user has not finished. */
export function recommendArticle(
  articles: readonly Article[],
  situation: Situation,
  progress: ProgressByArticle,
): Recommendation | undefined {
  const article = sortByRelevance(articles, situation).find(
    (candidate) => fitsSituation(candidate, situation) && !isFinished(candidate, progress),
  );
  return article && { article, topic: findMatchingTopic(article, situation) };
}
