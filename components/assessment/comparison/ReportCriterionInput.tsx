import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Criterion, DefiniteAnswer } from '@/lib/assessment/types';

import { FrequencyInput } from '../FrequencyInput';

interface Props {
  criterion: Criterion;
  answer: DefiniteAnswer;
  onChange: (answer: DefiniteAnswer) => void;
}

/** One line of the report in its official German wording. A tap opens its options. */
export function ReportCriterionInput({ criterion, answer, onChange }: Props) {
  const { localize } = useFormat();
  const { formatOfficialAnswer } = useAssessmentTexts();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = `${criterion.number} ${criterion.officialLabel}`;

  function selectOption(optionIndex: number) {
    onChange(optionIndex);
    setIsExpanded(false);
  }

  const input =
    criterion.kind === 'frequency' ? (
      <FrequencyInput criterion={criterion} answer={answer} onChange={onChange} />
    ) : (
      <ChoiceGroup
        label={label}
        choices={criterion.options.map((option, index) => ({
          value: index,
          label: option.officialLabel,
          description: localize(option.label),
        }))}
        value={typeof answer === 'number' ? answer : null}
        onChange={selectOption}
      />
    );

  return (
    <Stack style={styles.criterion}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        <Stack gap="xs" style={styles.texts}>
          <Text variant="secondary" color="onSurfaceVariant">
            {label}
          </Text>
          <Text variant="row">{formatOfficialAnswer(criterion, answer)}</Text>
        </Stack>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isExpanded && input}
    </Stack>
  );
}

const styles = StyleSheet.create({
  criterion: { paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.touchTarget },
  texts: { flex: 1 },
});
