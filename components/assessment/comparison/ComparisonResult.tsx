import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EvidenceChoices } from '@/components/logbook/EvidenceChoices';
import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import type { ReportDraft } from '@/hooks/assessment/useAssessorReport';
import { getExampleDraftKey } from '@/hooks/assessment/useEstimateDraft';
import { useObjectionReasons } from '@/hooks/assessment/useObjectionReasons';
import { useEvidenceSelection } from '@/hooks/logbook/useEvidence';
import { useFormat } from '@/hooks/useFormat';
import type { CareApplication } from '@/lib/application/stage';
import {
  compareWithReport,
  type Difference,
  hasObjectionGrounds,
  type Report,
} from '@/lib/assessment/comparison';
import type { Estimate } from '@/lib/assessment/estimate';
import type { NoticeMismatch } from '@/lib/assessment/noticeMismatch';
import type { Rules } from '@/lib/assessment/types';
import type { Profile } from '@/lib/profiles/profile';

import { ExampleNote } from '../ExampleNote';
import { ComparisonActionButton } from './ComparisonActionButton';
import { DifferenceRow } from './DifferenceRow';
import { ResultCards } from './ResultCards';

interface Props {
  profile: Profile;
  application: CareApplication;
  rules: Rules;
  estimate: Estimate;
  report: Report;
  mismatch: NoticeMismatch | null;
  notices: ReactNode;
  onSaveNote: (criterionNumber: string, text: string | null) => Promise<void>;
  onOpenStep: (step: ReportDraft['step']) => void;
}

export function ComparisonResult({
  profile,
  application,
  rules,
  estimate,
  report,
  mismatch,
  notices,
  onSaveNote,
  onOpenStep,
}: Props) {
  const { t } = useTranslation();
  const { localize, formatNumber } = useFormat();
  const { formatRuleSet } = useAssessmentTexts();
  const [isExpanded, setIsExpanded] = useState(false);
  const comparison = compareWithReport(rules, estimate.answers, report);
  const { decisiveOutcome, bestOutcome, otherDifferences, isSpecialNeedDisputed, inconsistentModule } =
    comparison;
  const evidence = useEvidenceSelection(profile.id);
  const openObjectionReasons = useObjectionReasons({
    profileId: profile.id,
    application,
    rules,
    estimate,
    comparison,
    formatEvidence: evidence.formatSelected,
  });

  function describeFinding(): { title: string; description: string } {
    if (decisiveOutcome) {
      const { differences, totalPoints, careLevel } = decisiveOutcome;
      return {
        title: t('assessment.comparison.result.decisive', { count: differences.length }),
        description: t('assessment.comparison.result.decisiveText', {
          points: formatNumber(totalPoints),
          level: careLevel,
          threshold: formatNumber(rules.ruleSet.careLevelThresholds[careLevel - 1] ?? 0),
        }),
      };
    }
    if (inconsistentModule) {
      return {
        title: t('assessment.comparison.result.incomplete'),
        description: t('assessment.comparison.result.incompleteText', { number: inconsistentModule.number }),
      };
    }
    const finding = otherDifferences.length > 0 ? 'noEffect' : 'noDifferences';
    return {
      title: t(`assessment.comparison.result.${finding}`),
      description: t(`assessment.comparison.result.${finding}Text`, {
        points: formatNumber(bestOutcome.totalPoints),
      }),
    };
  }

  function renderDifference(difference: Difference) {
    const { number, title } = difference.criterion;
    return (
      <DifferenceRow key={number} difference={difference}>
        {difference.scoreGain > 0 && (
          <>
            <EvidenceChoices criterionNumber={number} selection={evidence} />
            <ExampleNote
              title={localize(title)}
              text={estimate.notes[number]}
              addLabel={t('assessment.example.addShort')}
              draftKey={getExampleDraftKey(profile.id, estimate.id, number)}
              onSave={(text) => onSaveNote(number, text)}
            />
          </>
        )}
      </DifferenceRow>
    );
  }

  return (
    <Screen
      title={t('assessment.comparison.title')}
      footer={
        <ComparisonActionButton
          profile={profile}
          application={application}
          comparison={comparison}
          mismatch={mismatch}
          onWriteReasons={openObjectionReasons}
          onCheckModule={() => onOpenStep(inconsistentModule?.number ?? 'sums')}
        />
      }
    >
      <ResultCards comparison={comparison} />
      {notices}
      {isSpecialNeedDisputed && (
        <Notice
          tint="primary"
          title={t('assessment.comparison.result.specialNeedTitle')}
          text={t('assessment.comparison.result.specialNeedText')}
        />
      )}
      <Section {...describeFinding()}>
        <List>
          {decisiveOutcome?.differences.map(renderDifference)}
          {decisiveOutcome && otherDifferences.length > 0 && (
            <ListRow
              title={t('assessment.comparison.result.others', { count: otherDifferences.length })}
              value={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {(isExpanded || !decisiveOutcome) && otherDifferences.map(renderDifference)}
        </List>
      </Section>
      {decisiveOutcome && otherDifferences.some(({ scoreGain }) => scoreGain < 0) && (
        <Notice text={t('assessment.comparison.result.reportHigher')} />
      )}
      {hasObjectionGrounds(comparison) && profile.insuranceType === 'private' && (
        <Notice tint="neutral" text={t('assessment.comparison.result.privateInsurance')} />
      )}
      <Note
        icon="scale-balance"
        text={`${formatRuleSet(rules.ruleSet)} ${t('assessment.result.fundDecides')}`}
      />
      <LinkButton
        icon="pencil-outline"
        label={t('assessment.comparison.result.edit')}
        onPress={() => onOpenStep('sums')}
      />
    </Screen>
  );
}
