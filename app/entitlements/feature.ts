import type { AppFeature } from '@/app/navigation/types';

import { EntitlementsScreen } from './EntitlementsScreen';

export const entitlementsFeature: AppFeature = {
  routes: {},
  tab: { name: 'Entitlements', component: EntitlementsScreen },
};
