import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProfile } from '@/test/factories';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { PostcodeSheet } from './PostcodeSheet';

test('the entered postcode is saved in the profile', async () => {
  const profile = createProfile({ postcode: null });
  const updateRoute = `PATCH /profiles/${profile.id}`;
  const api = createFakeApi({ [updateRoute]: { body: profile } });
  const onClose = jest.fn();
  await renderWithProviders(<PostcodeSheet profile={profile} onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Postleitzahl'), '04109');

  fireEvent.press(screen.getByRole('button', { name: 'Speichern' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(api.getRequests(updateRoute)[0].body).toEqual({ postcode: '04109' });
});
