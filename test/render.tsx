import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AccountProviders, DeviceProviders } from '@/app/Providers';
import { ConfirmProvider } from '@/components/overlays/ConfirmProvider';
import { createAccountManager } from '@/services/account/accountManager';
import type { UserPublic } from '@/services/api/generated/types.gen';
import { initializeTranslations } from '@/services/i18n/language';

import { createSignInResult, createUser } from './factories';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { API_URL } from './fakeApi';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

const Stack = createNativeStackNavigator();

notifyManager.setNotifyFunction((notify) => act(notify));

interface Options {
  /** Pass the adapters of an earlier render to restart the app on the same phone. */
  adapters?: FakeAdapters;
  /** Null renders for a guest. */
  user?: UserPublic | null;
}

/** Renders `element` as a screen inside the app's providers. Call `createFakeApi` first. */
export async function renderWithProviders(
  element: ReactElement,
  { adapters = createFakeAdapters(), user = createUser() }: Options = {},
) {
  const accountManager = createAccountManager({ adapters, apiUrl: API_URL });
  await initializeTranslations(adapters);
  await accountManager.restore();
  if (user && !accountManager.getScope()?.userId) await accountManager.signIn(createSignInResult(user));
  const scope = accountManager.getScope()!;

  const view = render(
    <DeviceProviders adapters={adapters} safeAreaMetrics={SAFE_AREA_METRICS}>
      <AccountProviders accountManager={accountManager} scope={scope}>
        <NavigationContainer>
          <ConfirmProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </ConfirmProvider>
        </NavigationContainer>
      </AccountProviders>
    </DeviceProviders>,
  );
  await act(async () => {});
  return { ...view, adapters, accountManager, scope };
}
