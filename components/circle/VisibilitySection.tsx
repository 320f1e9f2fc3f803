import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

/** Explains who sees what. `ownerName` is undefined when the owner reads it. */
export function VisibilitySection({ ownerName }: { ownerName?: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t('circle.visibility.title')}>
      <List>
        <ListRow
          icon="account-group-outline"
          title={t('circle.visibility.shared')}
          subtitle={t('circle.visibility.sharedText')}
        />
        <ListRow
          icon="account-key-outline"
          tint="visit"
          title={t('circle.visibility.owner', { name: ownerName ?? t('circle.visibility.you') })}
          subtitle={t('circle.visibility.ownerText')}
        />
        <ListRow
          icon="lock-outline"
          tint="neutral"
          title={t('circle.visibility.author')}
          subtitle={t('circle.visibility.authorText')}
        />
      </List>
    </Section>
  );
}
