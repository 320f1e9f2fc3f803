import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/useFormat';
import { getReadingMinutes } from '@/lib/guidance/readingTime';
import type { Article } from '@/lib/guidance/types';

export function ReadingTimePill({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const label = t('guidance.readingTime', { count: getReadingMinutes(article, language) });
  return <Pill icon="clock-outline" tint="neutral" label={label} />;
}
