import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Benefit } from '@/lib/benefits/types';

import { getBenefitBadge } from './benefitBadges';

/** Replaces the hero of a benefit that is ruled out, so that no amount is shown. */
export function IneligibilityCard({ benefit, reasonText }: { benefit: Benefit; reasonText: string }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SpotIllustration icon={getBenefitBadge(benefit).icon} />
      <Stack gap="xs">
        <Text variant="secondary" color="onSurfaceVariant" isCentered>
          {benefit.officialName}
        </Text>
        <Text role="heading" variant="section" isCentered>
          {t('benefits.ineligible.title')}
        </Text>
        <Text isCentered>{reasonText}</Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xl } });
