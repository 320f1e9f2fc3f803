import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import type { Provider } from '@/lib/providers/types';

export function AboutSection({ provider }: { provider: Provider }) {
  const { t } = useTranslation();
  const { openUrl } = useExternalLinks();
  const { description, specialities, languages, email } = provider;
  return (
    <Section title={t('providers.detail.about')}>
      {description ? <Text>{description}</Text> : null}
      <List>
        {specialities.length > 0 && (
          <ListRow
            icon="star-outline"
            tint="task"
            title={t('providers.detail.specialities')}
            subtitle={specialities.map((value) => t(`providers.specialities.${value}`)).join(', ')}
          />
        )}
        {languages.length > 0 && (
          <ListRow
            icon="translate"
            tint="mood"
            title={t('providers.detail.languages')}
            subtitle={languages.map((value) => t(`providers.languages.${value}`)).join(', ')}
          />
        )}
        {email !== null && (
          <ListRow
            icon="email-outline"
            tint="visit"
            title={t('providers.detail.writeEmail')}
            subtitle={email}
            onPress={() => openUrl(`mailto:${email}`)}
          />
        )}
      </List>
    </Section>
  );
}
