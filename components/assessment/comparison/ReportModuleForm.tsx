import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Stack';
import { StepScreen } from '@/components/ui/StepScreen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { getDefiniteAnswer, getNoHelpAnswer, setAnswer } from '@/lib/assessment/answers';
import type { Report } from '@/lib/assessment/comparison';
import { getModuleSum } from '@/lib/assessment/scoring';
import type { Answers, AssessmentModule, RuleSet } from '@/lib/assessment/types';

import { ReportCriterionInput } from './ReportCriterionInput';

interface Props {
  ruleSet: RuleSet;
  module: AssessmentModule;
  report: Report;
  stepIndex: number;
  stepCount: number;
  notice: ReactNode;
  onChange: (answers: Answers) => void;
  onBack: () => void;
  onNext: () => void;
}

export function ReportModuleForm({
  ruleSet,
  module,
  report,
  stepIndex,
  stepCount,
  notice,
  onChange,
  onBack,
  onNext,
}: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const confirm = useConfirm();
  const sums = {
    sum: getModuleSum(ruleSet, module, report.answers).min,
    reportSum: report.moduleSums[module.number - 1],
  };
  const isMatching = sums.sum === sums.reportSum;

  function confirmMismatch() {
    return confirm({
      title: t('assessment.comparison.module.mismatchTitle'),
      text: t('assessment.comparison.module.mismatchText', sums),
      confirmLabel: t('assessment.comparison.module.continueAnyway'),
      cancelLabel: t('assessment.comparison.module.checkAgain'),
    });
  }

  async function submitModule() {
    if (isMatching || (await confirmMismatch())) onNext();
  }

  return (
    <StepScreen
      title={t('assessment.comparison.title')}
      onBack={onBack}
      stepIndex={stepIndex}
      stepCount={stepCount}
      footer={
        <>
          <Row aria-live="polite" style={styles.sum}>
            <Icon
              name={isMatching ? 'check-circle' : 'not-equal-variant'}
              tint={isMatching ? 'primary' : 'task'}
            />
            <Text
              variant="bodyStrong"
              tint={isMatching ? 'primary' : 'task'}
              maxFontSizeMultiplier={1.4}
              style={styles.sumText}
            >
              {t('assessment.comparison.module.sum', sums)}
            </Text>
          </Row>
          <Button label={t('common.next')} onPress={submitModule} />
        </>
      }
    >
      {notice}
      <Heading
        title={t('assessment.comparison.sums.label', {
          number: module.number,
          title: localize(module.title),
        })}
        description={t('assessment.comparison.module.description')}
      />
      <List>
        {module.criteria.map((criterion) => (
          <ReportCriterionInput
            key={criterion.number}
            criterion={criterion}
            answer={getDefiniteAnswer(criterion, report.answers) ?? getNoHelpAnswer(criterion)}
            onChange={(answer) => onChange(setAnswer(report.answers, criterion.number, answer))}
          />
        ))}
      </List>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  sum: { justifyContent: 'center', paddingBottom: spacing.sm },
  sumText: { flexShrink: 1 },
});
