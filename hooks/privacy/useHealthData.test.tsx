import { act } from '@testing-library/react-native';

import {
  getLetterQueryKey,
  getMeQueryKey,
  listAssessmentsQueryKey,
  listLettersQueryKey,
  listProfilesQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { createProfile, createUser } from '@/test/factories';
import { createFakeApi, failWithNetworkError } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { useHealthCacheErasure } from './useHealthData';

const MARKER = 'Inkontinenz';
const user = createUser({ healthConsentAt: '2027-01-01T09:00:00Z' });
const profile = createProfile({ ownerHasHealthConsent: true });

function Background() {
  useHealthCacheErasure();
  return null;
}

async function renderWithCachedHealthData() {
  createFakeApi({ 'GET /profiles': { body: [profile] }, 'GET /me': failWithNetworkError });
  const view = await renderWithProviders(<Background />, { user });
  const path = { profile_id: profile.id };
  const queryKeys = [
    listAssessmentsQueryKey({ path }),
    listLettersQueryKey({ path }),
    getLetterQueryKey({ path: { ...path, letter_id: profile.id } }),
  ];
  queryKeys.forEach((queryKey) => view.scope.queryClient.setQueryData(queryKey, { text: MARKER }));
  return view;
}

const countStoredMarkers = async ({ storage }) =>
  (await storage.getEntries('')).filter(([, value]) => value.includes(MARKER)).length;

test.each([
  ['this phone', () => [getMeQueryKey(), { ...user, healthConsentAt: null }]],
  ['another phone', () => [listProfilesQueryKey(), [{ ...profile, ownerHasHealthConsent: false }]]],
])('a withdrawal on %s erases cached health data without a further response', async (_, getUpdate) => {
  const { scope } = await renderWithCachedHealthData();
  const countBefore = await countStoredMarkers(scope);

  await act(async () => {
    scope.queryClient.setQueryData(...getUpdate());
    await new Promise((resolve) => setTimeout(resolve));
  });

  expect([countBefore, await countStoredMarkers(scope)]).toEqual([3, 0]);
});
