import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CareLevelBenefitsRow } from '@/components/benefits/CareLevelBenefitsRow';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import type { CurrentEstimate } from '@/hooks/assessment/useCurrentEstimate';
import { useDeleteEstimate } from '@/hooks/assessment/useDeleteEstimate';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import type { Estimate } from '@/lib/assessment/estimate';
import { isLevelAbovePoints, scoreAnswers } from '@/lib/assessment/scoring';
import type { Rules } from '@/lib/assessment/types';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import { AllAnswersSheet } from '../AllAnswersSheet';
import { UploadNotice } from '../UploadNotice';
import { AnswersToReview } from './AnswersToReview';
import { AreaBars } from './AreaBars';
import { RemainingQuestions } from './RemainingQuestions';
import { ResultAction } from './ResultAction';
import { ResultHero } from './ResultHero';

interface Props {
  profile: Profile | undefined;
  rules: Rules;
  estimate: Estimate;
  /** Undefined for an earlier estimate, which is read-only. */
  editor: CurrentEstimate | undefined;
  earlierCreatedAt: string | undefined;
}

export function EstimateResult({ profile, rules, estimate, editor, earlierCreatedAt }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const monthCount = usePlaceholderFiller()('{{number:care_need_min_months}}');
  const { formatLevel, formatPoints, formatRuleSet } = useAssessmentTexts();
  const { shareText } = useAdapters();
  const deletion = useDeleteEstimate(profile, estimate.id);
  const [isShowingAnswers, setIsShowingAnswers] = useState(false);
  const { ruleSet } = rules;
  const score = useMemo(() => scoreAnswers(rules, estimate.answers), [rules, estimate.answers]);
  const officialLevel = profile ? getCareLevelNumber(profile.careLevel) : null;
  const rulesText = `${formatRuleSet(ruleSet)} ${t('assessment.result.fundDecides')}`;

  const sharing = useAction(() => {
    const summary = t('assessment.result.shareText', {
      level: formatLevel(score.careLevel),
      points: formatPoints(score.totalPoints),
    });
    return shareText(`${summary} ${rulesText}`);
  });

  return (
    <Screen
      title={t('assessment.result.title')}
      actions={
        <RoundButton
          icon="share-variant-outline"
          label={t('assessment.result.share')}
          onPress={sharing.run}
        />
      }
      footer={editor && <ResultAction profile={profile} careLevel={score.careLevel} />}
    >
      <ResultHero ruleSet={ruleSet} score={score} earlierCreatedAt={earlierCreatedAt} />
      <Note icon="scale-balance" text={rulesText} />
      {editor && <UploadNotice upload={editor.upload} />}
      {officialLevel !== null && (
        <Notice
          icon="shield-check-outline"
          tint="primary"
          title={t('assessment.result.protectedTitle', { level: officialLevel })}
          text={t('assessment.result.protectedText')}
        />
      )}
      {officialLevel === null && score.careLevel.max === 0 && (
        <Notice tint="neutral" text={t('assessment.result.noLevelText')} />
      )}
      {!isLevelAbovePoints(ruleSet, score) && <AreaBars rules={rules} score={score} />}
      <List>
        {score.careLevel.min > 0 && (
          <CareLevelBenefitsRow careLevel={score.careLevel.min} profileId={profile?.id} />
        )}
        <ListRow
          icon="format-list-checks"
          tint="visit"
          title={t('assessment.result.allAnswers')}
          subtitle={editor && t('assessment.result.allAnswersText')}
          onPress={() => setIsShowingAnswers(true)}
        />
      </List>
      {editor && (
        <>
          <RemainingQuestions rules={rules} answers={estimate.answers} onComplete={editor.completeAnswers} />
          <AnswersToReview rules={rules} answers={estimate.answers} onSelect={editor.editAnswer} />
        </>
      )}
      <Note
        icon="scale-balance"
        text={t('assessment.result.source', {
          source: ruleSet.source,
          date: formatDate(ruleSet.reviewedOn),
          monthCount,
        })}
      />
      <Button variant="dangerText" label={t('assessment.result.delete')} onPress={deletion.run} />
      {isShowingAnswers && (
        <AllAnswersSheet
          modules={rules.modules}
          estimate={estimate}
          onSelect={editor?.editAnswer}
          onClose={() => setIsShowingAnswers(false)}
        />
      )}
    </Screen>
  );
}
