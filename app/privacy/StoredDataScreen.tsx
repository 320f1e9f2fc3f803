import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoredDataList } from '@/components/privacy/StoredDataList';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDataSummary } from '@/hooks/privacy/usePrivacyQueries';

export function StoredDataScreen() {
  const { t } = useTranslation();
  const query = useDataSummary();

  return (
    <Screen title={t('privacy.stored.title')} isRefreshable>
      <HeroCard>
        <Text role="heading" variant="headline" color="onHero">
          {t('privacy.stored.neverTitle')}
        </Text>
        {Object.values(t('privacy.stored.never', { returnObjects: true })).map((text) => (
          <Row key={text}>
            <Icon name="close-circle" size={22} color="accent" />
            <Text color="onHero" style={styles.text}>
              {text}
            </Text>
          </Row>
        ))}
      </HeroCard>
      <Section title={t('privacy.stored.listTitle')}>
        <QueryBoundary query={query} skeleton={<Skeleton rowCount={6} />}>
          {({ categories }) => <StoredDataList categories={categories} />}
        </QueryBoundary>
      </Section>
      <Note icon="receipt-text-outline" text={t('privacy.stored.paymentNote')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
