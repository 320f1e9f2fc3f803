import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { type NearDateFormatter, useNearDateFormatter } from '@/hooks/useNearDateFormatter';
import type { Wording } from '@/lib/application/explanations';

interface TimelineWording extends Wording {
  formatNearDate: NearDateFormatter;
  getLevelLabel: (careLevel: number) => string;
}

export function useWording(): TimelineWording {
  const { t } = useTranslation();
  const { formatDate, formatEuro } = useFormat();
  const formatNearDate = useNearDateFormatter();

  return {
    t,
    formatDate,
    formatEuro,
    formatNearDate,
    getLevelLabel: (level) => (level === 0 ? t('application.noCareLevel') : t('common.careLevel', { level })),
  };
}
