import { act, screen } from '@testing-library/react-native';

import { getEstimateDraftKey } from '@/hooks/assessment/useEstimateDraft';
import { writeDraft } from '@/redux/draftsSlice';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { OnboardingFlow } from './OnboardingFlow';

// The progress bar's animation would otherwise update outside act().
jest.useFakeTimers();

test('a guest who answered for themselves finds "Ich selbst" selected', async () => {
  createFakeApi({ 'GET /profiles': { body: [] } });
  const { adapters, scope, unmount } = await renderWithProviders(<></>);
  await act(() => scope.store.dispatch(writeDraft(getEstimateDraftKey(undefined), { isSelf: true })));
  unmount();

  await renderWithProviders(<OnboardingFlow />, { adapters });

  expect(await screen.findByRole('radio', { name: 'Ich selbst' })).toBeChecked();
});
