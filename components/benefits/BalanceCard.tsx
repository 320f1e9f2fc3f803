import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Balance } from '@/lib/benefits/budgets';
import { ALLOWANCE_CODE } from '@/lib/benefits/rules';

interface Props {
  balance: Balance;
  /** The balances of the benefits that are paid from this budget. */
  parts: readonly Balance[];
  onPress: () => void;
}

export function BalanceCard({ balance, parts, onPress }: Props) {
  const { t } = useTranslation();
  const { localize, formatEuro, formatDate } = useFormat();
  const cappedParts = parts.filter((part) => part.limitCents < balance.limitCents);
  return (
    <Card onPress={onPress}>
      <Stack gap="sm">
        <Row isWrapping style={styles.header}>
          <Text variant="row">{localize(balance.benefit.name)}</Text>
          <Text variant="button" color="primary">
            {t('benefits.budgets.remaining', { amount: formatEuro(balance.remainingCents) })}
          </Text>
        </Row>
        <ProgressBar fraction={balance.remainingCents / balance.limitCents} />
        <Text variant="secondary" color="onSurfaceVariant">
          {t('benefits.budgets.limit', {
            amount: formatEuro(balance.limitCents),
            date: formatDate(balance.periodEnd, 'dayMonth'),
          })}
        </Text>
      </Stack>
      {balance.benefit.reducedCode === ALLOWANCE_CODE && (
        <Text variant="secondaryStrong">{t('benefits.budgets.reducesAllowance')}</Text>
      )}
      {cappedParts.map(({ benefit, remainingCents, relativeRemainingCents }) => (
        <Stack key={benefit.code} gap="xs">
          <Text variant="secondaryStrong">
            {t('benefits.budgets.cap', { name: localize(benefit.name), amount: formatEuro(remainingCents) })}
          </Text>
          {relativeRemainingCents !== null && (
            <Text variant="secondary" color="onSurfaceVariant">
              {t('benefits.budgets.relativeCap', { amount: formatEuro(relativeRemainingCents) })}
            </Text>
          )}
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
