import { readArticle, readArticles } from '@/test/articles';

import { indexProgress } from './progress';
import { recommendArticle, sortByRelevance } from './relevance';

const articles = readArticles();

test.each([
  ['none', 'applying-for-a-care-level'],
  ['applied', 'assessment-visit'],
  ['3', 'changes-in-2027'],
] as const)('care level "%s" without topics is recommended %s', (careLevel, expectedSlug) => {
  const recommendation = recommendArticle(articles, { careLevel, topics: [] }, {});

  expect(recommendation).toMatchObject({ article: { slug: expectedSlug }, topic: undefined });
});

test.each([
  ['dementia', 'talking-with-dementia'],
  ['falls', 'preventing-falls'],
  ['after_hospital', 'first-week-after-hospital'],
  ['working_caregiver', 'leave-from-work'],
] as const)('the topic %s selects %s and is given as the reason', (topic, expectedSlug) => {
  const recommendation = recommendArticle(articles, { careLevel: '2', topics: [topic] }, {});

  expect(recommendation).toMatchObject({ article: { slug: expectedSlug }, topic });
});

test('a finished article gives way to the next one', () => {
  const { id, steps } = readArticle('preventing-falls');
  const progress = indexProgress([
    { articleId: id, stepsDone: steps.map((step) => step.n), bookmarked: false, stepsChangedAt: null },
  ]);

  const recommendation = recommendArticle(articles, { careLevel: '2', topics: ['falls'] }, progress);

  expect(recommendation?.article.slug).toBe('getting-up-and-transfers');
});

test('an article for another care level is never recommended', () => {
  expect(recommendArticle([readArticle('days-in-bed')], { careLevel: '1', topics: [] }, {})).toBeUndefined();
});

test('the care level outranks a topic', () => {
  const forLevelFive = readArticle('contact-without-words');
  const forLevelOne = readArticle('staying-connected');

  const sortedArticles = sortByRelevance([forLevelFive, forLevelOne], {
    careLevel: '1',
    topics: ['dementia'],
  });

  expect(sortedArticles).toEqual([forLevelOne, forLevelFive]);
});

test.each(['overload', 'leave-from-work'])("%s is never recommended on the user's own profile", (slug) => {
  const situation = { careLevel: '2', topics: [], relation: 'self', role: 'owner' };

  expect(recommendArticle([readArticle(slug)], situation, {})).toBeUndefined();
});

test("on the user's own profile, an article for any reader precedes one addressed to caregivers", () => {
  const [forCaregivers, forAnyReader] = ['talking-with-dementia', 'powers-of-attorney'].map(readArticle);
  const situation = { careLevel: '2', topics: [], relation: 'self', role: 'owner' };

  expect(sortByRelevance([forCaregivers, forAnyReader], situation)).toEqual([forAnyReader, forCaregivers]);
});
