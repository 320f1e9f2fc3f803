import { readArticle } from '@/test/articles';

import { getActionTarget } from './actions';

const ownProfile = { id: 'profile-1', role: 'owner', careLevel: '2' } as const;
const sharedProfile = { ...ownProfile, role: 'editor' } as const;
const getAction = (slug: string) => readArticle(slug).action;

test('a letter opens for the owner’s profile', () => {
  expect(getActionTarget(getAction('objecting'), ownProfile)).toEqual({
    screen: 'Letter',
    params: { profileId: 'profile-1', letterType: 'objection' },
  });
});

test('a circle member is offered no letter', () => {
  expect(getActionTarget(getAction('objecting'), sharedProfile)).toBeNull();
});

test('the first application is not offered to a profile with a care level', () => {
  expect(getActionTarget(getAction('first-week-after-hospital'), ownProfile)).toBeNull();
});

test('a circle member estimates without the profile', () => {
  expect(getActionTarget(getAction('assessment-visit'), sharedProfile)).toEqual({
    screen: 'Assessment',
    params: { profileId: undefined },
  });
});

test('the providers tab opens with the category', () => {
  expect(getActionTarget(getAction('choosing-day-care'), sharedProfile)).toEqual({
    screen: 'Main',
    params: { screen: 'Providers', params: { category: 'day_care' } },
  });
});

test('a guest is not sent to a tab', () => {
  expect(getActionTarget(getAction('choosing-day-care'), undefined)).toBeNull();
});
