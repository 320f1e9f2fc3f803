import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const TOPICS = [
  { key: 'visit', icon: 'home-account', tint: 'visit' },
  { key: 'ordinaryDay', icon: 'theme-light-dark', tint: 'mood' },
  { key: 'appointment', icon: 'calendar-check-outline', tint: 'note' },
  { key: 'withdrawal', icon: 'alert-outline', tint: 'task' },
] as const;

export function VisitExpectations() {
  const { t } = useTranslation();
  return (
    <Section title={t('assessment.visit.expectations.title')}>
      <List>
        {TOPICS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`assessment.visit.expectations.${key}`)}
            subtitle={t(`assessment.visit.expectations.${key}Text`)}
          />
        ))}
      </List>
    </Section>
  );
}
