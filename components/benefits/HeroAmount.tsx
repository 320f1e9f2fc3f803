import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Balance } from '@/lib/benefits/budgets';

import { RemainingRing } from './RemainingRing';

interface Props {
  label: string;
  amount: string;
  caption?: string;
  ringFraction?: number;
}

/** The figure at the top of a hero card. */
export function HeroAmount({ label, amount, caption, ringFraction }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <View style={styles.texts}>
        <Text variant="secondary" color="onHeroVariant">
          {label}
        </Text>
        <Text variant="title" color="onHero">
          {amount}
        </Text>
        {caption ? (
          <Text variant="secondary" color="onHeroVariant">
            {caption}
          </Text>
        ) : null}
      </View>
      {ringFraction !== undefined && !isLargeText && <RemainingRing fraction={ringFraction} />}
    </Row>
  );
}

export function HeroBalance({ label, balance }: { label: string; balance: Balance }) {
  const { t } = useTranslation();
  const { formatEuro, formatDate } = useFormat();
  return (
    <HeroAmount
      label={label}
      amount={t('benefits.budgets.remaining', { amount: formatEuro(balance.remainingCents) })}
      caption={t('benefits.budgets.limit', {
        amount: formatEuro(balance.limitCents),
        date: formatDate(balance.periodEnd, 'dayMonth'),
      })}
      ringFraction={balance.remainingCents / balance.limitCents}
    />
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
