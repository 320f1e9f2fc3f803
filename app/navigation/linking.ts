import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Linking } from 'react-native';

import { ROUTES } from './routes';

export type AppLinking = LinkingOptions<ParamListBase>;

export function createLinking(): AppLinking {
  let isLaunchUrlHandled = false;
  return {
    prefixes: ['nahbei://'],
    config: {
      // Puts Main under a linked screen, so that going back has a destination.
      initialRouteName: 'Main',
      screens: Object.fromEntries(ROUTES.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
    },
    // The default drops a URL that takes over 150 ms, and opens it again whenever a sign-in or a sign-out
    // remounts the navigator.
    getInitialURL() {
      if (isLaunchUrlHandled) return null;
      isLaunchUrlHandled = true;
      return Linking.getInitialURL().catch(() => null);
    },
  };
}
