import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';

import { createBrowserAdapters } from './adapters/browserAdapters';

// The preview server proxies /api to the API.
registerRootComponent(
  createApp({ adapters: createBrowserAdapters(), apiUrl: `${window.location.origin}/api` }),
);
