import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import { isLevelAbovePoints, type Score } from '@/lib/assessment/scoring';
import type { RuleSet } from '@/lib/assessment/types';
import { getBerlinDate } from '@/lib/dates/berlin';

import { LevelScale } from './LevelScale';

interface Props {
  ruleSet: RuleSet;
  score: Score;
  /** The creation time of an estimate that is no longer the current one. */
  earlierCreatedAt: string | undefined;
}

export function ResultHero({ ruleSet, score, earlierCreatedAt }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormat();
  const { formatLevel, formatPoints } = useAssessmentTexts();
  const level = score.careLevel.min;
  const nextThreshold = ruleSet.careLevelThresholds[level];
  const isSpecialNeed = isLevelAbovePoints(ruleSet, score);
  const nextLevelText =
    nextThreshold &&
    t('assessment.result.nextLevel', { threshold: formatNumber(nextThreshold), level: level + 1 });

  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="secondary" color="onHeroVariant">
          {earlierCreatedAt
            ? t('assessment.result.earlier', { date: formatDate(getBerlinDate(earlierCreatedAt)) })
            : t('assessment.result.expected')}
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
