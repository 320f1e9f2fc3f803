import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { useStepBack } from './useStepBack';

function Step({ onBack }: { onBack?: () => void }) {
  useStepBack(onBack);
  return null;
}

const isSwipeEnabled = () => screen.UNSAFE_root.findByType('RNSScreen').props.gestureEnabled !== false;

beforeEach(() => void createFakeApi());

if (Platform.OS === 'android') {
  test('the back button calls onBack and keeps the screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onBack = jest.fn();
    await renderWithProviders(<Step onBack={onBack} />, { user: null });

    const isHandled = addListener.mock.calls.toReversed().some(([, listener]) => listener());

    expect(isHandled).toBe(true);
    expect(onBack).toHaveBeenCalledTimes(1);
  });
} else {
  test.each([
    ['off with', jest.fn(), false],
    ['on without', undefined, true],
  ])('the back swipe is %s onBack', async (_title, onBack, isExpectedEnabled) => {
    await renderWithProviders(<Step onBack={onBack} />, { user: null });

    expect(isSwipeEnabled()).toBe(isExpectedEnabled);
  });
}
