import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import type { Coordinates } from '@/services/device/types';

/** The phone's position, for the map only. It is neither stored nor sent. */
export function useOwnPosition(): { position: Coordinates | null; request: Action<[]> } {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const { showToast } = useToast();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const request = useAction(async () => {
    const result = await location.requestPosition();
    if (result.status === 'granted') setPosition(result.coordinates);
    else showToast(t(`providers.map.${result.status}`));
  });
  return { position, request };
}
