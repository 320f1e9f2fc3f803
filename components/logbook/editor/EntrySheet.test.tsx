import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from '@/test/factories';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { EntrySheet } from './EntrySheet';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const profile = createProfile();

/** Opens the editor on 10 January, runs `edit`, and opens it again after a restart on 13 January. */
async function resumeDraft(edit: () => void, resumedPreset = {}, preset = {}) {
  createFakeApi({ 'GET /profiles': { body: [profile] } });
  jest.setSystemTime(new Date('2027-01-10T07:00:00Z'));
  const { adapters, unmount } = await renderWithProviders(
    <EntrySheet profile={profile} preset={preset} onClose={() => {}} />,
  );
  edit();
  await act(async () => {});
  unmount();
  jest.setSystemTime(new Date('2027-01-13T09:00:00Z'));
  await renderWithProviders(<EntrySheet profile={profile} preset={resumedPreset} onClose={() => {}} />, {
    adapters,
  });
}

const selectType = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));

test('a typed draft keeps the day on which it was begun', async () => {
  await resumeDraft(() =>
    fireEvent.changeText(screen.getByLabelText('Was möchten Sie festhalten?'), 'Heute früh gestürzt'),
  );

  expect(screen.getByLabelText('Tag')).toHaveDisplayValue('10.01.2027');
});

test('a draft without text gets the current day', async () => {
  await resumeDraft(() => selectType('Besuch'));

  expect(screen.getByLabelText('Tag')).toHaveDisplayValue('13.01.2027');
});

test('a tapped mood is selected although the draft has another type', async () => {
  await resumeDraft(() => selectType('Besuch'), { type: 'mood', mood: 4 }, { type: 'mood', mood: 2 });

  expect(screen.getByRole('radio', { name: 'gut' })).toBeChecked();
});
