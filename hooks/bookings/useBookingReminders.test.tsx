import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { createBooking } from '@/test/bookingFactories';
import { createProfile } from '@/test/factories';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { useBookingReminders } from './useBookingReminders';

function ReminderIds() {
  return useBookingReminders().map(({ id }) => <Text key={id}>{id}</Text>);
}

test('a withdrawn booking has no reminder', async () => {
  const confirmed = { state: 'confirmed', confirmedSlot: '2027-01-18T09:00:00Z', paymentStatus: 'paid' };
  const kept = createBooking(confirmed);
  const withdrawn = createBooking({
    ...confirmed,
    id: '00000000-0000-4000-8000-0000000000b9',
    withdrawnAt: '2027-01-10T09:00:00Z',
  });
  createFakeApi({
    'GET /profiles': { body: [createProfile()] },
    'GET /bookings': { body: { items: [kept, withdrawn], nextCursor: null } },
  });

  await renderWithProviders(<ReminderIds />);

  expect(await screen.findByText(/^booking/)).toHaveTextContent(`booking/${kept.id}`);
});
