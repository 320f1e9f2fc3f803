import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { AccountManager } from '@/services/account/accountManager';
import type { DeviceAdapters } from '@/services/device/types';
import { initializeTranslations } from '@/services/i18n/language';

/** Loads the language, the fonts and the stored account. It makes no network call. */
export function useLaunch(
  adapters: DeviceAdapters,
  accountManager: AccountManager,
): { hasFailed: boolean; retry: () => void } {
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    // Android remounts the app in the running process when it recreates the activity, as for a new text size.
    if (hasFailed || accountManager.getScope()) return;
    Promise.all([
      initializeTranslations(adapters),
      loadFonts({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, MaterialDesignIcons }),
    ])
      .then(accountManager.restore)
      .catch(() => setHasFailed(true));
  }, [adapters, accountManager, hasFailed]);

  return { hasFailed, retry: () => setHasFailed(false) };
}
