import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import { getAreaPoints, getMaxAreaPoints, SCORING_AREAS, type Score } from '@/lib/assessment/scoring';
import type { Rules } from '@/lib/assessment/types';

export function AreaBars({ rules, score }: { rules: Rules; score: Score }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { formatRange } = useAssessmentTexts();

  return (
    <Section title={t('assessment.result.breakdown')} gap="md">
      {SCORING_AREAS.map((area) => {
        const points = getAreaPoints(score.modules, area);
        const maxPoints = getMaxAreaPoints(rules.ruleSet, area);
        const module = area.length === 1 && rules.modules.find(({ number }) => number === area[0]);
        return (
          <Stack key={area[0]} accessible gap="xs">
            <Row isWrapping gap="xs" style={styles.labels}>
              <Text variant="bodyStrong">
                {module ? localize(module.title) : t('assessment.result.cognitionAndBehavior')}
              </Text>
              <Text variant="secondary" color="onSurfaceVariant">
                {points.max - points.min === maxPoints
                  ? t('assessment.result.areaOpen')
                  : t('assessment.result.areaPoints', { points: formatRange(points), max: maxPoints })}
              </Text>
            </Row>
            <ProgressBar fraction={points.min / maxPoints} />
          </Stack>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
});
