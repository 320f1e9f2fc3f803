import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useEstimateDraft } from '@/hooks/assessment/useEstimateDraft';
import { useEstimateStatus } from '@/hooks/assessment/useEstimateStatus';
import { useInstrument } from '@/hooks/assessment/useInstrument';
import { useSavedAssessments } from '@/hooks/assessment/useSavedAssessments';
import { useFormat } from '@/hooks/useFormat';
import { findRules, type Estimate } from '@/lib/assessment/estimate';
import { scoreAnswers } from '@/lib/assessment/scoring';
import type { Instrument } from '@/lib/assessment/types';
import { getBerlinDate } from '@/lib/dates/berlin';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

function EstimateRow(props: {
  instrument: Instrument;
  profileId: string;
  estimate: Estimate;
  caption: string;
}) {
  const { instrument, profileId, estimate, caption } = props;
  const navigation = useNavigation();
  const { formatLevel, formatPoints } = useAssessmentTexts();
  const rules = findRules(instrument, estimate.ruleSetCode);
  if (!rules) return null;
  const { careLevel, totalPoints } = scoreAnswers(rules, estimate.answers);
  return (
    <ListRow
      icon="gauge"
      title={formatLevel(careLevel)}
      subtitle={`${caption} · ${formatPoints(totalPoints)}`}
      onPress={() => navigation.navigate('AssessmentResult', { profileId, estimateId: estimate.id })}
    />
  );
}

/** A profile's estimates over time. Only the owner sees them. */
export function EstimatesSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const instrumentQuery = useInstrument();
  const saved = useSavedAssessments(profile);
  const { draft } = useEstimateDraft(profile.id);
  const { status } = useEstimateStatus(profile.id);
  if (!getCapabilities(profile).canManage) return null;

  const openFlow = () => navigation.navigate('Assessment', { profileId: profile.id });
  const newAction = {
    label: t('assessment.history.new'),
    accessibilityLabel: t('assessment.history.newLabel'),
    onPress: openFlow,
  };
  const finishedDraft = status === 'finished' ? draft : undefined;
  const query = saved.data || draft ? instrumentQuery : { ...saved, data: undefined };

  function renderRows(instrument: Instrument) {
    const savedEstimates = saved.data?.estimates.filter(({ id }) => id !== finishedDraft?.id) ?? [];
    const rowProps = { instrument, profileId: profile.id };
    return (
      <List>
        {status === 'none' && (
          <ListRow
            icon="gauge"
            title={t('assessment.title')}
            subtitle={t('assessment.history.emptyText')}
            onPress={openFlow}
          />
        )}
        {status === 'unfinished' && (
          <ListRow
            icon="progress-pencil"
            tint="task"
            title={t('assessment.history.unfinished')}
            subtitle={t('assessment.history.unfinishedText')}
            onPress={openFlow}
          />
        )}
        {finishedDraft && (
          <EstimateRow {...rowProps} estimate={finishedDraft} caption={t('assessment.history.onPhone')} />
        )}
        {savedEstimates.map((estimate) => (
          <EstimateRow
            key={estimate.id}
            {...rowProps}
            estimate={estimate}
            caption={formatDate(getBerlinDate(estimate.createdAt))}
          />
        ))}
      </List>
    );
  }

  return (
    <Section title={t('assessment.history.title')} action={status === 'finished' ? newAction : undefined}>
      <QueryBoundary query={query} skeleton={<Skeleton rowCount={1} />}>
        {renderRows}
      </QueryBoundary>
    </Section>
  );
}
