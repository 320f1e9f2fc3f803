import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { ComparisonCell } from './ComparisonRow';

test("a screen reader hears the provider's name with the value", async () => {
  createFakeApi({});

  await renderWithProviders(
    <ComparisonCell provider={{ name: 'Haus Lindenblüte' }} text="Plätze frei" detail="Stand 8. Januar" />,
  );

  expect(
    screen.getByRole('group', { name: 'Haus Lindenblüte: Plätze frei, Stand 8. Januar' }),
  ).toBeOnTheScreen();
});
