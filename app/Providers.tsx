import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastProvider } from '@/components/overlays/ToastProvider';
import { AppLockGate } from '@/components/privacy/AppLockGate';
import { darkTheme, lightTheme } from '@/constants/theme';
import { AccountContext } from '@/hooks/account/useAccount';
import { AdaptersContext } from '@/hooks/useAdapters';
import type { AccountManager } from '@/services/account/accountManager';
import type { AccountScope } from '@/services/account/accountScope';
import type { DeviceAdapters } from '@/services/device/types';

interface DeviceProps {
  adapters: DeviceAdapters;
  safeAreaMetrics?: Metrics | null;
  children: ReactNode;
}

/** What stays the same while users sign in and out. */
export function DeviceProviders({ adapters, safeAreaMetrics = initialWindowMetrics, children }: DeviceProps) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider initialMetrics={safeAreaMetrics} style={{ backgroundColor: theme.colors.background }}>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          {children}
        </PaperProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}

interface AccountProps {
  accountManager: AccountManager;
  scope: AccountScope;
  children: ReactNode;
}

/** The data of one user, or of the guest. */
export function AccountProviders({ accountManager, scope, children }: AccountProps) {
  return (
    <AccountContext value={{ accountManager, scope }}>
      <StoreProvider store={scope.store}>
        <QueryClientProvider client={scope.queryClient}>
          <AppLockGate>
            <ToastProvider>{children}</ToastProvider>
          </AppLockGate>
        </QueryClientProvider>
      </StoreProvider>
    </AccountContext>
  );
}
