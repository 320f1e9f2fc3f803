import { act, screen } from '@testing-library/react-native';

import { createProfile } from '@/test/factories';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { CircleBackground } from './CircleBackground';

const profile = createProfile({ role: 'editor' });
const MEMBERS_ROUTE = `GET /profiles/${profile.id}/members`;

let api;

beforeEach(() => {
  api = createFakeApi({ 'GET /profiles': { body: [profile] }, [MEMBERS_ROUTE]: { body: [] } });
});

test('the members are fetched before a screen needs them', async () => {
  await renderWithProviders(<CircleBackground />);

  expect(api.getRequests(MEMBERS_ROUTE)).toHaveLength(1);
});

test('a removed member is told which circle they have lost', async () => {
  const { scope } = await renderWithProviders(<CircleBackground />);
  api.routes['GET /profiles'] = { body: [] };

  await act(() => scope.queryClient.invalidateQueries());

  expect(await screen.findByText('Sie gehören nicht mehr zum Pflegekreis von Oma.')).toBeOnTheScreen();
});
