import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { createUser } from '@/test/factories';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { useSignOut } from './useSignOut';

function SignOutButton() {
  return <Button label="Abmelden" onPress={useSignOut().run} />;
}

test('signing out warns of an unverified address', async () => {
  const user = createUser({ email: 'ana@example.org', emailVerifiedAt: null });
  createFakeApi({ 'GET /me': { body: user } });
  await renderWithProviders(<SignOutButton />, { user });

  fireEvent.press(screen.getByRole('button', { name: 'Abmelden' }));

  expect(await screen.findByText(/ana@example.org ist noch nicht bestätigt/)).toBeOnTheScreen();
});
