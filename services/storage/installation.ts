import type { DeviceAdapters } from '@/services/device/types';

const INSTALL_MARKER_KEY = 'installMarker';
const INSTALLATION_ID_KEY = 'installationId';

/**
 * Removes what an earlier installation or process left behind and returns the installation id, which
 * outlives a sign-out. Call it at launch, before any other use of the secure store.
 */
export async function prepareInstallation({
  secureStore,
  keyValueStore,
  files,
  createUuid,
}: Pick<DeviceAdapters, 'secureStore' | 'keyValueStore' | 'files' | 'createUuid'>): Promise<string> {
  // A failed deletion must not block the launch; the next launch repeats it.
  await files.deleteTemporaryFiles().catch(() => undefined);

  // The iOS keychain survives an uninstall, and the key-value store does not.
  if ((await keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
    await secureStore.clear();
    await keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
  }

  const storedId = await secureStore.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;
  const installationId = createUuid();
  await secureStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
