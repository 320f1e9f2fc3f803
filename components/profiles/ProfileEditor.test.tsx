import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProfile } from '@/test/factories';
import { createErrorResponse, createFakeApi, failWithTimeout } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { ProfileEditor } from './ProfileEditor';

const profile = createProfile();
const UPDATE_ROUTE = `PATCH /profiles/${profile.id}`;

let api;
let onDone;

beforeEach(() => {
  api = createFakeApi({ 'GET /profiles': { body: [profile] }, [UPDATE_ROUTE]: { body: profile } });
  onDone = jest.fn();
});

const renderEditor = (options) =>
  renderWithProviders(<ProfileEditor profile={profile} onDone={onDone} />, options);
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('typed values are sent in their canonical form', async () => {
  await renderEditor();
  typeText('Geburtsdatum', '2.3.1941');
  typeText('Postleitzahl', ' 01067 ');

  pressButton('Speichern');

  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({ birthDate: '1941-03-02', postcode: '01067' });
});

test('an impossible date is refused beside its field', async () => {
  await renderEditor();
  typeText('Geburtsdatum', '31.02.1941');

  pressButton('Speichern');

  expect(await screen.findByText(/Diesen Tag gibt es nicht/)).toBeOnTheScreen();
});

test("the server's field error appears beside its field", async () => {
  api.routes[UPDATE_ROUTE] = createErrorResponse(422, 'invalid_input', {
    careLevelStartDate: 'date_before_birth',
  });
  await renderEditor();

  pressButton('Speichern');

  expect(await screen.findByText(/vor dem Geburtsdatum/)).toBeOnTheScreen();
});

test("another level does not inherit the stored level's start date", async () => {
  await renderEditor();

  fireEvent.press(screen.getByRole('radio', { name: 'Pflegegrad 4' }));

  await waitFor(() => expect(screen.getByLabelText('Gilt seit')).toHaveDisplayValue(''));
});

test.each([
  ['a timeout', failWithTimeout],
  ['the page of a captive portal', { body: '<html>Log in</html>' }],
])('after %s the toast saves the same values again', async (_, failure) => {
  api.routes[UPDATE_ROUTE] = failure;
  await renderEditor();
  typeText('Name', 'Omi');
  pressButton('Speichern');
  const retryButton = await screen.findByRole('button', { name: 'Erneut versuchen' });
  api.routes[UPDATE_ROUTE] = { body: profile };

  fireEvent.press(retryButton);

  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(api.getRequests(UPDATE_ROUTE)[1].body.displayName).toBe('Omi');
});

test('the draft returns after a restart', async () => {
  const { adapters, unmount } = await renderEditor();
  typeText('Name', 'Omi');
  unmount();

  await renderEditor({ adapters });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Omi');
});

test('a failed storage write keeps the form open with an error', async () => {
  const { adapters } = await renderEditor();
  jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  typeText('Name', 'Omi');

  expect(await screen.findByText(/konnte die Eingabe nicht speichern/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Omi');
});
