import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Browser } from './types';

export function createPhoneUrl(phoneNumber: string): string {
  // "+49 (0) 341" is dialled without the 0.
  return `tel:${phoneNumber.replace('(0)', phoneNumber.includes('+') ? '' : '0').replace(/[^\d+]/g, '')}`;
}

export const browser: Browser = {
  async openUrl(url) {
    if (/^https?:\/\//i.test(url)) await openBrowserAsync(url);
    else if (/^mailto:/i.test(url)) await Linking.openURL(url);
    else throw new Error('url must use the http, https or mailto scheme.');
  },
  callPhoneNumber: (phoneNumber) => Linking.openURL(createPhoneUrl(phoneNumber)),
  openSystemSettings: () => Linking.openSettings(),
};
