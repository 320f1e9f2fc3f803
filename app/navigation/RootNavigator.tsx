import { type LinkingOptions, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { FEATURES } from '@/app/features';
import { ConfirmProvider } from '@/components/overlays/ConfirmProvider';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { useConnectionToast } from '@/hooks/useConnectionToast';
import { useTheme } from '@/hooks/useTheme';

import { MainScreen } from './MainScreen';
import type { RouteDefinition } from './types';

type AnyRoute = Omit<RouteDefinition<'Main'>, 'component'> & { component: ComponentType };

const Stack = createNativeStackNavigator();
const ROUTES = FEATURES.flatMap(({ routes }) => Object.entries<AnyRoute>(routes));

const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['nahbei://'],
  config: {
    // Puts Main under a linked screen, so that going back has a destination.
    initialRouteName: 'Main',
    screens: Object.fromEntries(ROUTES.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
  },
};

export function RootNavigator() {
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
