import { createFakeAdapters } from '@/test/fakeAdapters';

import { prepareInstallation } from './installation';

async function createSignedInInstallation() {
  const adapters = createFakeAdapters();
  const installationId = await prepareInstallation(adapters);
  await adapters.secureStore.setItem('refreshToken', 'secret');
  return { adapters, installationId };
}

test('a later launch keeps the installation id and the secure store', async () => {
  const { adapters, installationId } = await createSignedInInstallation();

  expect(await prepareInstallation(adapters)).toBe(installationId);
  expect(await adapters.secureStore.getItem('refreshToken')).toBe('secret');
});

test('a reinstall starts with a new id and without the old secrets', async () => {
  const { adapters, installationId } = await createSignedInInstallation();
  adapters.keyValueStore.items.clear();

  expect(await prepareInstallation(adapters)).not.toBe(installationId);
  expect(await adapters.secureStore.getItem('refreshToken')).toBeNull();
});

test('a launch deletes temporary files', async () => {
  const { adapters } = await createSignedInInstallation();

  expect(adapters.files.deleteTemporaryFiles).toHaveBeenCalled();
});
