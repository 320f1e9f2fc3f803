import type { AppFeature } from '@/app/navigation/types';
import { ProvidersBackground } from '@/components/providers/ProvidersBackground';
import type { ProviderCategory } from '@/lib/providers/types';

import { HelpFinderScreen } from './HelpFinderScreen';
import { ProviderChecklistScreen } from './ProviderChecklistScreen';
import { ProviderComparisonScreen } from './ProviderComparisonScreen';
import { ProviderScreen } from './ProviderScreen';
import { ProvidersScreen } from './ProvidersScreen';
import { ShortlistScreen } from './ShortlistScreen';

export type ProvidersParamList = {
  /** Without `profileId` the own share is that of the active profile. */
  Provider: { providerId: string; profileId?: string; distanceMeters?: number | null };
  ProviderChecklist: { profileId: string; providerId: string; category: ProviderCategory };
  ProviderComparison: { profileId: string; category: ProviderCategory };
  Shortlist: { profileId: string };
  HelpFinder: { profileId: string };
};

export const providersFeature: AppFeature<keyof ProvidersParamList> = {
  routes: {
    Provider: { component: ProviderScreen },
    ProviderChecklist: { component: ProviderChecklistScreen },
    ProviderComparison: { component: ProviderComparisonScreen },
    Shortlist: { component: ShortlistScreen },
    HelpFinder: { component: HelpFinderScreen },
  },
  tab: { name: 'Providers', component: ProvidersScreen },
  Background: ProvidersBackground,
};
