import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { parseApiUrl } from '@/services/device/apiUrl';
import { createNativeAdapters } from '@/services/device/nativeAdapters';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });

registerRootComponent(createApp({ adapters: createNativeAdapters(), apiUrl }));
