import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Columns } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import type { Comparison } from '@/lib/assessment/comparison';
import type { Range } from '@/lib/assessment/types';

interface SummaryProps {
  caption: string;
  result: { careLevel: Range | number; totalPoints: Range | number };
  isOnHero?: boolean;
}

function Summary({ caption, result, isOnHero = false }: SummaryProps) {
  const { formatLevel, formatPoints } = useAssessmentTexts();
  const secondaryColor = isOnHero ? 'onHero' : 'onSurfaceVariant';
  return (
    <>
      <Text variant="secondary" color={secondaryColor}>
        {caption}
      </Text>
      <Text variant="section" color={isOnHero ? 'onHero' : 'onSurface'}>
        {formatLevel(result.careLevel)}
      </Text>
      <Text variant="secondary" color={secondaryColor}>
        {formatPoints(result.totalPoints)}
      </Text>
    </>
  );
}

export function ResultCards({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation();
  return (
    <Columns>
      <Card style={styles.card}>
        <Summary caption={t('assessment.comparison.result.report')} result={comparison.reportResult} />
      </Card>
      <HeroCard style={styles.card}>
        <Summary caption={t('assessment.comparison.result.own')} result={comparison.ownScore} isOnHero />
      </HeroCard>
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
