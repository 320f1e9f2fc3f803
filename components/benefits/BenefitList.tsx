import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Entitlement } from '@/lib/benefits/entitlements';

import { useBenefitBadge } from './benefitBadges';

/** What a list adds to a benefit's row. */
export interface RowDetails {
  /** Replaces the benefit's summary. */
  subtitle?: string;
  /** Replaces the benefit's summary too. */
  pill?: ReactNode;
}

interface ListProps {
  entitlements: readonly Entitlement[];
  getRowDetails?: (entitlement: Entitlement) => RowDetails;
  onOpen: (code: string) => void;
}

export function BenefitList({ entitlements, getRowDetails, onOpen }: ListProps) {
  return (
    <List>
      {entitlements.map((entitlement, index) => (
        <BenefitRow
          key={entitlement.benefit.code}
          entitlement={entitlement}
          isAlternative={isAlternative(entitlement, entitlements[index - 1])}
          onPress={() => onOpen(entitlement.benefit.code)}
          {...getRowDetails?.(entitlement)}
        />
      ))}
    </List>
  );
}

function isAlternative({ benefit, eligibility }: Entitlement, previous: Entitlement | undefined): boolean {
  return eligibility === 'eligible' && benefit.reducedCode === previous?.benefit.code;
}

interface RowProps extends RowDetails {
  entitlement: Entitlement;
  isAlternative: boolean;
  onPress: () => void;
}

function BenefitRow({ entitlement, isAlternative, subtitle, pill, onPress }: RowProps) {
  const { t } = useTranslation();
  const { localize, language } = useFormat();
  const { getAmountText, getPeriodText, getReasonText } = useBenefitTexts();
  const isLargeText = useIsLargeText();
  const { benefit, amountCents, isAmountShared } = entitlement;
  const name = localize(benefit.name);
  const badge = useBenefitBadge(benefit.code);

  if (entitlement.eligibility === 'ineligible') {
    const reason = getReasonText(benefit, entitlement.reason);
    return <ListRow title={name} subtitle={reason} icon={badge?.icon} tint="neutral" onPress={onPress} />;
  }

  function getSubtitle(): string | undefined {
    if (entitlement.eligibility === 'unknown') {
      return getReasonText(
        benefit,
        entitlement.missingFact === 'birthDate' ? 'ageLimit' : 'careLevelStartDate',
      );
    }
    return pill ? undefined : (subtitle ?? localize(benefit.summary));
  }

  // Repeating a shared amount would read as several budgets.
  const amount = amountCents !== null && !isAmountShared && (
    <View style={isLargeText ? styles.inlineAmount : styles.amount}>
      <Text variant="button">{getAmountText(benefit, amountCents)}</Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {getPeriodText(benefit)}
      </Text>
    </View>
  );
  return (
    <ListRow
      {...badge}
      title={
        isAlternative
          ? t('benefits.list.alternative', { name: language === 'en' ? name.toLowerCase() : name })
          : name
      }
      subtitle={getSubtitle()}
      value={amount}
      onPress={onPress}
    >
      {pill}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
  inlineAmount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
