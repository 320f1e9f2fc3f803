import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { Screen } from './Screen';
import { Text } from './Text';

async function renderScreen(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  createFakeApi();
  await renderWithProviders(
    <Screen title="Titel" footer={<Text>Weiter</Text>}>
      <Text>Inhalt</Text>
    </Screen>,
  );
  return within(screen.UNSAFE_getByType(ScrollView));
}

test('the footer stays outside the scrolling content', async () => {
  const content = await renderScreen(1);

  expect(screen.getByText('Weiter')).toBeOnTheScreen();
  expect(content.queryByText('Weiter')).toBeNull();
});

test('the footer scrolls with the content at 200 % text on a small phone', async () => {
  const content = await renderScreen(2);

  expect(content.getByText('Weiter')).toBeOnTheScreen();
});
