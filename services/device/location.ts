import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { rejectAfterTimeout } from './timeout';
import type { Location } from './types';

export const location: Location = {
  async requestPosition() {
    try {
      const permission = await requestForegroundPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      const { coords } = await rejectAfterTimeout(getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
      return { status: 'granted', coordinates: { latitude: coords.latitude, longitude: coords.longitude } };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
