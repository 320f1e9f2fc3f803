import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EvidenceChoices } from '@/components/logbook/EvidenceChoices';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { getExampleDraftKey } from '@/hooks/assessment/useEstimateDraft';
import { useObjectionReasons } from '@/hooks/assessment/useObjectionReasons';
import { useEvidenceSelection } from '@/hooks/logbook/useEvidence';
import { useFormat } from '@/hooks/useFormat';
import type { CareApplication } from '@/lib/application/stage';
import { compareWithReport, type Difference, type Report } from '@/lib/assessment/comparison';
import type { Estimate } from '@/lib/assessment/estimate';
import type { Rules } from '@/lib/assessment/types';
import type { Profile } from '@/lib/profiles/profile';

import { ExampleNote } from '../ExampleNote';
import { DifferenceRow } from './DifferenceRow';
import { ResultCards } from './ResultCards';

interface Props {
  profile: Profile;
  application: CareApplication;
  rules: Rules;
  estimate: Estimate;
  report: Report;
  notices: ReactNode;
  onSaveNote: (criterionNumber: string, text: string | null) => Promise<void>;
  onEdit: () => void;
}

export function ComparisonResult({
  profile,
  application,
  rules,
  estimate,
  report,
  notices,
  onSaveNote,
  onEdit,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize, formatNumber } = useFormat();
  const { formatRuleSet } = useAssessmentTexts();
  const [isExpanded, setIsExpanded] = useState(false);
  const comparison = compareWithReport(rules, estimate.answers, report);
  const { decisiveOutcome, bestOutcome, otherDifferences, isSpecialNeedDisputed } = comparison;
  const evidence = useEvidenceSelection(profile.id);
  const openObjectionReasons = useObjectionReasons({
    profileId: profile.id,
    application,
    rules,
    estimate,
    comparison,
    formatEvidence: evidence.formatSelected,
  });
  const hasGrounds = decisiveOutcome !== null || isSpecialNeedDisputed;
  const isPrivatelyInsured = profile.insuranceType === 'private';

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
        hasGrounds && !isPrivatelyInsured ? (
          <Button
            label={t('assessment.comparison.result.writeReasons')}
            trailingIcon="arrow-right"
            onPress={openObjectionReasons}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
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
      {hasGrounds && isPrivatelyInsured && (
        <Notice tint="visit" text={t('assessment.comparison.result.privateInsurance')} />
      )}
      <Note
        icon="scale-balance"
        text={`${formatRuleSet(rules.ruleSet)} ${t('assessment.result.fundDecides')}`}
      />
      <LinkButton icon="pencil-outline" label={t('assessment.comparison.result.edit')} onPress={onEdit} />
    </Screen>
  );
}
