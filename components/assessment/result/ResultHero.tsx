import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import { getCareLevel, type Score } from '@/lib/assessment/scoring';
import type { RuleSet } from '@/lib/assessment/types';

import { LevelScale } from './LevelScale';

export function ResultHero({ ruleSet, score }: { ruleSet: RuleSet; score: Score }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatLevel, formatPoints } = useAssessmentTexts();
  const level = score.careLevel.min;
  const nextThreshold = ruleSet.careLevelThresholds[level];
  const isSpecialNeed = level > getCareLevel(ruleSet, score.totalPoints.min);
  const nextLevelText =
    nextThreshold &&
    t('assessment.result.nextLevel', { threshold: formatNumber(nextThreshold), level: level + 1 });

  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="secondary" color="onHeroVariant">
          {t('assessment.result.expected')}
        </Text>
        <Text role="heading" variant="display" color="onHero">
          {formatLevel(score.careLevel)}
        </Text>
        <Text color="onHero">
          {isSpecialNeed
            ? t('assessment.result.specialNeed')
            : `${formatPoints(score.totalPoints)}. ${nextLevelText ?? ''}`}
        </Text>
      </Stack>
      {!isSpecialNeed && <LevelScale ruleSet={ruleSet} score={score} />}
    </HeroCard>
  );
}
