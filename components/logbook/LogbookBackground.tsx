import { useInstrument } from '@/hooks/assessment/useInstrument';
import { useRefusalToast } from '@/hooks/sync/useRefusedMutations';
import { useSyncLoop } from '@/hooks/sync/useSyncLoop';

export function LogbookBackground() {
  useSyncLoop();
  useRefusalToast();
  // Tagging an entry offline needs the criteria.
  useInstrument();
  return null;
}
