import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { createProfile } from '@/test/factories';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { useOwnShareNotes } from './useOwnShareNotes';

const ESTIMATE = { totalCents: 3400, ownShareCents: 3400, relief: { availableCents: 39300 } };

function Notes({ balances }) {
  const notes = useOwnShareNotes(createProfile(), { balances })(ESTIMATE);
  return <Text testID="notes">{notes.map(({ text }) => text).join(' ')}</Text>;
}

beforeEach(() => createFakeApi());

test('the owner reads what is left of the relief amount', async () => {
  await renderWithProviders(<Notes balances={[]} />);

  expect(screen.getByTestId('notes')).toHaveTextContent(/noch 393\s€ übrig/);
});

test('a member, who has no balances, reads only its ceiling', async () => {
  await renderWithProviders(<Notes balances={null} />);

  expect(screen.getByTestId('notes')).toHaveTextContent(/^[^€]*bis zu 393\s€ im Quartal\.$/);
});
