import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { ErrorBoundary } from './ErrorBoundary';

test('a crash is reported, and the app can be restarted', async () => {
  createFakeApi({});
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('Rendering failed.');
  const onError = jest.fn();
  function Content() {
    if (onError.mock.calls.length === 0) throw error;
    return <Text>Start</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
    { user: null },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Zurück zum Start' }));

  expect(onError).toHaveBeenCalledWith(error);
  expect(screen.getByText('Start')).toBeVisible();
});
