import { createContext, use } from 'react';

import type { DeviceAdapters } from '@/services/device/types';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider.');
  return adapters;
}
