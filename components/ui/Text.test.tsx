import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { Text } from './Text';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 2 } }));
beforeEach(() => void createFakeApi());

test('a long word at 200 % text has soft hyphens, and is spoken without them', async () => {
  await renderWithProviders(<Text>Verhinderungspflege</Text>);

  expect(screen.getByLabelText('Verhinderungspflege')).toHaveTextContent('Verhinderungs\u00ADpflege');
});

test('selectable text has no soft hyphens', async () => {
  await renderWithProviders(<Text selectable>Verhinderungspflege</Text>);

  expect(screen.getByText('Verhinderungspflege')).toBeOnTheScreen();
});
