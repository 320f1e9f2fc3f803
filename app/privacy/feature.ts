import type { AppFeature } from '@/app/navigation/types';
import { useHealthCacheErasure } from '@/hooks/privacy/useHealthData';

import { AccessHistoryScreen } from './AccessHistoryScreen';
import { ConsentsScreen } from './ConsentsScreen';
import { DataExportScreen } from './DataExportScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { StoredDataScreen } from './StoredDataScreen';

export type PrivacyParamList = {
  Privacy: undefined;
  AccessHistory: { profileId: string };
  StoredData: undefined;
  Consents: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  Devices: undefined;
};

function PrivacyBackground() {
  useHealthCacheErasure();
  return null;
}

export const privacyFeature: AppFeature<keyof PrivacyParamList> = {
  routes: {
    Privacy: { component: PrivacyScreen },
    AccessHistory: { component: AccessHistoryScreen },
    StoredData: { component: StoredDataScreen },
    Consents: { component: ConsentsScreen },
    DataExport: { component: DataExportScreen },
    DeleteAccount: { component: DeleteAccountScreen },
    Devices: { component: DevicesScreen },
  },
  Background: PrivacyBackground,
};
