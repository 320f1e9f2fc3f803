import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { createProfile } from '@/test/factories';
import { createFakeApi, failWithTimeout } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { useActiveProfile } from './profiles/useProfiles';
import { useConnectionToast } from './useConnectionToast';

function ProfileName() {
  useConnectionToast();
  return <Text>{useActiveProfile()?.displayName}</Text>;
}

test.each([
  ['a timeout', failWithTimeout],
  ['the page of a captive portal', { body: '<html>Log in</html>' }],
])('after %s the cached data stays, and the toast loads it again', async (_, failure) => {
  const api = createFakeApi({ 'GET /profiles': { body: [createProfile({ displayName: 'Oma' })] } });
  const { scope } = await renderWithProviders(<ProfileName />);
  await screen.findByText('Oma');
  api.routes['GET /profiles'] = failure;

  void scope.queryClient.refetchQueries();

  const retryButton = await screen.findByRole('button', { name: 'Erneut versuchen' }, { timeout: 10_000 });
  expect(screen.getByText('Oma')).toBeOnTheScreen();
  api.routes['GET /profiles'] = { body: [createProfile({ displayName: 'Omi' })] };
  fireEvent.press(retryButton);
  expect(await screen.findByText('Omi')).toBeOnTheScreen();
});
