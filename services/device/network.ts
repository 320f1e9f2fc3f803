import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNetwork(): Network {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as online, so that requests are attempted.
    addListener: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
