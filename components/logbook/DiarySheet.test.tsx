import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from '@/test/factories';
import { createFakeApi, failWithNetworkError } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { DiarySheet } from './DiarySheet';

const profile = createProfile();

test('a failed PDF keeps the chosen period', async () => {
  createFakeApi({
    'GET /profiles': { body: [profile] },
    [`POST /profiles/${profile.id}/care-diary`]: failWithNetworkError,
  });
  const sheet = <DiarySheet profileId={profile.id} onClose={() => {}} />;
  const { adapters, unmount } = await renderWithProviders(sheet);
  fireEvent.changeText(screen.getByLabelText('Von'), '01.11.2026');
  fireEvent.press(screen.getByRole('button', { name: 'PDF drucken oder teilen' }));
  await screen.findByRole('button', { name: 'Erneut versuchen' });

  unmount();
  await renderWithProviders(sheet, { adapters });

  expect(screen.getByLabelText('Von')).toHaveDisplayValue('01.11.2026');
});
