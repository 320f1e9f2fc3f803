import { AppState as NativeAppState } from 'react-native';

import type { AppState } from './types';

export const appState: AppState = {
  addListener(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
};
