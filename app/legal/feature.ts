import type { AppFeature } from '@/app/navigation/types';
import type { LegalPage } from '@/components/legal/LegalLinks';

import { LegalScreen } from './LegalScreen';

export type LegalParamList = { Legal: { page: LegalPage } };

export const legalFeature: AppFeature<keyof LegalParamList> = {
  routes: { Legal: { component: LegalScreen, access: 'public' } },
};
