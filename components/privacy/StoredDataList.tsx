import { useTranslation } from 'react-i18next';

import type { Badge } from '@/components/ui/IconBadge';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { CategoryCount, DataCategory } from '@/services/api/generated/types.gen';

type Retention = 'untilDeleted' | 'withProfile' | 'withAccount' | 'twelveMonths' | 'untilIdle';

const CATEGORIES: Record<DataCategory, Badge & { retention: Retention }> = {
  profiles: { icon: 'account-heart-outline', tint: 'primary', retention: 'untilDeleted' },
  applications: { icon: 'calendar-clock-outline', tint: 'task', retention: 'untilDeleted' },
  assessments: { icon: 'clipboard-pulse-outline', tint: 'health', retention: 'untilDeleted' },
  letters: { icon: 'email-edit-outline', tint: 'visit', retention: 'withProfile' },
  benefits: { icon: 'hand-coin-outline', tint: 'primary', retention: 'withProfile' },
  logEntries: { icon: 'notebook-outline', tint: 'mood', retention: 'untilDeleted' },
  providerNotes: { icon: 'bookmark-outline', tint: 'note', retention: 'withProfile' },
  bookings: { icon: 'calendar-check-outline', tint: 'task', retention: 'withProfile' },
  articles: { icon: 'book-open-page-variant-outline', tint: 'note', retention: 'withAccount' },
  accessHistory: { icon: 'history', tint: 'neutral', retention: 'twelveMonths' },
  devices: { icon: 'cellphone-link', tint: 'neutral', retention: 'untilIdle' },
};

export function StoredDataList({ categories }: { categories: CategoryCount[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isLargeText = useIsLargeText();
  const renderRetention = (retention: Retention) => (
    <Pill icon="timer-sand" tint="neutral" label={t(`privacy.stored.retention.${retention}`)} />
  );

  return (
    <List>
      <ListRow
        icon="account-outline"
        title={t('privacy.stored.account.title')}
        subtitle={t('privacy.stored.account.purpose')}
      >
        {renderRetention('withAccount')}
      </ListRow>
      {categories.map(({ category, count }) => {
        const { retention, ...badge } = CATEGORIES[category];
        const title = t(`privacy.stored.categories.${category}.title`);
        return (
          <ListRow
            key={category}
            {...badge}
            title={isLargeText ? `${title}: ${formatNumber(count)}` : title}
            subtitle={t(`privacy.stored.categories.${category}.purpose`)}
            value={
              !isLargeText && (
                <Text variant="section" color={count > 0 ? 'primary' : 'onSurfaceVariant'}>
                  {formatNumber(count)}
                </Text>
              )
            }
          >
            {renderRetention(retention)}
          </ListRow>
        );
      })}
    </List>
  );
}
