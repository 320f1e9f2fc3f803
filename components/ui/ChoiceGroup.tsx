import type { TintName } from '@/constants/theme';

import { Chip } from './Chip';
import { ChoiceCard } from './ChoiceCard';
import type { IconName } from './Icon';
import { Row, Stack } from './Stack';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tint?: TintName;
}

export interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `cards` for answers with a description, `chips` for a few short words. */
  layout?: 'cards' | 'chips';
}

export function ChoiceGroup<Value extends string | number | boolean>({
  label,
  choices,
  value,
  onChange,
  layout = 'cards',
}: ChoiceGroupProps<Value>) {
  const Option = layout === 'cards' ? ChoiceCard : Chip;
  const options = choices.map(({ value: choiceValue, ...choice }) => (
    <Option
      key={String(choiceValue)}
      {...choice}
      role="radio"
      isSelected={choiceValue === value}
      onPress={() => onChange(choiceValue)}
    />
  ));

  return layout === 'cards' ? (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options}
    </Stack>
  ) : (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {options}
    </Row>
  );
}
