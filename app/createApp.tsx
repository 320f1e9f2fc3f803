import { focusManager, onlineManager } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState, useSyncExternalStore } from 'react';

import { ErrorBoundary } from '@/components/privacy/ErrorBoundary';
import { useLaunch } from '@/hooks/useLaunch';
import { createAccountManager } from '@/services/account/accountManager';
import type { DeviceAdapters } from '@/services/device/types';

import { LaunchErrorScreen } from './LaunchErrorScreen';
import { createLinking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import { AccountProviders, DeviceProviders } from './Providers';

export interface AppOptions {
  adapters: DeviceAdapters;
  apiUrl: string;
}

/** Returns the root component. An entry file passes in everything that differs by environment. */
export function createApp({ adapters, apiUrl }: AppOptions): ComponentType {
  const accountManager = createAccountManager({ adapters, apiUrl });
  void SplashScreen.preventAutoHideAsync();
  onlineManager.setEventListener((setIsOnline) => adapters.network.addListener(setIsOnline));
  focusManager.setEventListener((setIsFocused) =>
    adapters.appState.addListener((status) => setIsFocused(status === 'active')),
  );

  return function App() {
    const { hasFailed, retry } = useLaunch(adapters, accountManager);
    const [linking] = useState(createLinking);
    const scope = useSyncExternalStore(accountManager.subscribe, accountManager.getScope);
    const hasContent = scope !== null || hasFailed;

    useEffect(() => {
      if (hasContent) SplashScreen.hide();
    }, [hasContent]);

    return (
      <DeviceProviders adapters={adapters}>
        {scope && (
          <AccountProviders key={scope.userId} accountManager={accountManager} scope={scope}>
            <ErrorBoundary onError={adapters.crashReporter.reportError}>
              <RootNavigator linking={linking} />
            </ErrorBoundary>
          </AccountProviders>
        )}
        {hasFailed && <LaunchErrorScreen onRetry={retry} />}
      </DeviceProviders>
    );
  };
}
