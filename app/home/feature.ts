import type { AppFeature } from '@/app/navigation/types';

import { HomeScreen } from './HomeScreen';

export const homeFeature: AppFeature = { routes: {}, tab: { name: 'Home', component: HomeScreen } };
