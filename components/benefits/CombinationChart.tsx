import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/List';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { Combination, CombinationLimits } from '@/lib/benefits/combination';

import { ValueRow } from './ValueRow';

/** One bar for the one claim: the more of it the paid help takes, the less is left as allowance. */
export function CombinationChart({
  combination,
  limits,
}: {
  combination: Combination;
  limits: CombinationLimits;
}) {
  const { t } = useTranslation();
  const { formatEuro, formatNumber } = useFormat();
  const { colors, tints } = useTheme();
  const { coveredServiceCents, convertedCents, allowanceCents, ownShareCents, usedBasisPoints } = combination;
  const parts = [
    {
      key: 'careService',
      cents: coveredServiceCents,
      limitCents: limits.inKindLimitCents,
      color: tints.visit.foreground,
    },
    {
      key: 'everydaySupport',
      cents: convertedCents,
      limitCents: limits.inKindLimitCents,
      color: colors.accent,
    },
    { key: 'allowance', cents: allowanceCents, limitCents: limits.fullAllowanceCents, color: colors.bar },
  ] as const;

  return (
    <Card>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ cents }) => cents > 0)
          .map(({ key, cents, limitCents, color }) => (
            <View key={key} style={{ flex: (cents / limitCents) * 100, backgroundColor: color }} />
          ))}
      </View>
      <Stack gap="xs">
        {parts.map(({ key, cents, color }) => (
          <ValueRow
            key={key}
            leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
            label={t(`benefits.combination.${key}`)}
            value={formatEuro(cents)}
          />
        ))}
        {ownShareCents > 0 && <Divider />}
        {ownShareCents > 0 && (
          <ValueRow label={t('benefits.combination.ownShare')} value={formatEuro(ownShareCents)} />
        )}
      </Stack>
      <Text variant="secondary" color="onSurfaceVariant">
        {t('benefits.combination.explanation', {
          usedPercent: formatNumber(usedBasisPoints / 100),
          remainingPercent: formatNumber(100 - usedBasisPoints / 100),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: spacing.xxl, borderRadius: radius.paper, overflow: 'hidden' },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.round },
});
