import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FEATURES } from '@/app/features';
import { ConfirmProvider } from '@/components/overlays/ConfirmProvider';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { useConnectionToast } from '@/hooks/useConnectionToast';
import { useTheme } from '@/hooks/useTheme';

import type { AppLinking } from './linking';
import { MainScreen } from './MainScreen';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export function RootNavigator({ linking }: { linking: AppLinking }) {
  const theme = useTheme();
  const isSignedIn = useIsSignedIn();
  const hiddenAccess = isSignedIn ? 'signedOut' : 'signedIn';
  useConnectionToast();

  return (
    <NavigationContainer theme={theme.navigation} linking={linking} documentTitle={{ enabled: false }}>
      <ConfirmProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={MainScreen} />
          {ROUTES.filter(([, { access = 'signedIn' }]) => access !== hiddenAccess).map(
            ([name, { component }]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ),
          )}
        </Stack.Navigator>
        {isSignedIn && FEATURES.map(({ Background }, index) => Background && <Background key={index} />)}
      </ConfirmProvider>
    </NavigationContainer>
  );
}
