import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useRuleSetYear } from '@/hooks/application/useRuleSetYear';
import { useWording } from '@/hooks/application/useWording';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { Step } from '@/lib/application/forms';
import { type CareApplication, getRuleSetDate } from '@/lib/application/stage';

interface RecordedStep {
  step: Step;
  title: string;
  details: (string | null | undefined | false)[];
}

interface Props {
  application: CareApplication;
  /** Left out for members, who only read. */
  onEdit?: (step: Step) => void;
}

/** The ticked part of the timeline. */
export function RecordedSteps({ application, onEdit }: Props) {
  const { t } = useTranslation();
  return useRecordedSteps(application).map(({ step, title, details }) => {
    const summary = details.filter(Boolean).join(' · ');
    const texts = (
      <>
        <Row>
          <Text variant="row" style={styles.title}>
            {title}
          </Text>
          {onEdit && <Icon name="pencil-outline" size={size.smallIcon} color="onSurfaceVariant" />}
        </Row>
        <Text variant="secondary" color="onSurfaceVariant">
          {summary}
        </Text>
      </>
    );
    return (
      <TimelineItem key={step} status="done">
        {onEdit ? (
          <Touchable
            aria-label={`${title}, ${summary}. ${t('common.edit')}`}
            onPress={() => onEdit(step)}
            style={styles.row}
          >
            {texts}
          </Touchable>
        ) : (
          <View style={styles.row}>{texts}</View>
        )}
      </TimelineItem>
    );
  });
}

function useRecordedSteps(application: CareApplication): RecordedStep[] {
  const { t, formatNearDate, getLevelLabel } = useWording();
  const { formatNumber } = useFormat();
  const today = useToday();
  const year = useRuleSetYear(getRuleSetDate(application));
  const laterYear = useRuleSetYear(application.deadlines.assumedReceipt?.receivedOn ?? null) ?? year;
  const {
    sentOn,
    visitOn,
    noticeOn,
    decidedCareLevel,
    decidedPoints,
    objectionSentOn,
    objectionReasonsSentOn,
    answerOn,
  } = application;
  const describeDate = (date: string | null) =>
    date ? formatNearDate(date) : t('application.timeline.noDate');
  const describeDecision = (step: 'notice' | 'answer', level: number | null) =>
    level === null
      ? t(`application.timeline.${step}`)
      : t(`application.timeline.${step}WithLevel`, { level: getLevelLabel(level) });

  const isReassessment = application.kind === 'reassessment';
  const steps: RecordedStep[] = [
    {
      step: isReassessment ? 'visit' : 'application',
      title: t(`application.timeline.${application.kind}`),
      details: [
        describeDate(isReassessment ? visitOn : sentOn),
        year !== undefined &&
          t(`application.timeline.${laterYear === year ? 'ruleSet' : 'openRuleSet'}`, { year, laterYear }),
      ],
    },
  ];
  if (!isReassessment && (noticeOn || (visitOn && visitOn < today))) {
    steps.push({ step: 'visit', title: t('application.timeline.visit'), details: [describeDate(visitOn)] });
  }
  if (noticeOn) {
    steps.push({
      step: 'notice',
      title: describeDecision('notice', decidedCareLevel),
      details: [
        t('application.timeline.dated', { date: formatNearDate(noticeOn) }),
        decidedPoints !== null && t('application.timeline.points', { points: formatNumber(decidedPoints) }),
      ],
    });
  }
  if (objectionSentOn) {
    steps.push({
      step: 'objection',
      title: t('application.timeline.objection'),
      details: [
        formatNearDate(objectionSentOn),
        objectionReasonsSentOn &&
          t('application.timeline.reasons', { date: formatNearDate(objectionReasonsSentOn) }),
      ],
    });
  }
  if (answerOn) {
    steps.push({
      step: 'answer',
      title: describeDecision('answer', application.answeredCareLevel),
      details: [t('application.timeline.dated', { date: formatNearDate(answerOn) })],
    });
  }
  return steps;
}

const styles = StyleSheet.create({
  row: { gap: 2, minHeight: size.touchTarget, marginBottom: -spacing.xs },
  title: { flex: 1 },
});
