import { useController } from 'react-hook-form';

import { FieldFrame, type FieldTexts } from '@/components/sheets/FieldFrame';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import type { Choice } from '@/components/ui/ChoiceGroup';
import { Stack } from '@/components/ui/Stack';
import type { LetterFormControl } from '@/hooks/letters/useLetterStepForm';
import { toggleValue } from '@/lib/input/toggleValue';

interface Props extends FieldTexts {
  control: LetterFormControl;
  name: string;
  choices: readonly Choice<string>[];
}

/** A multiple choice whose labels are too long for the chips of `MultiChoiceField`. */
export function CheckboxCardsField({ control, name, choices, ...texts }: Props) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const selectedValues: string[] = field.value;
  return (
    <FieldFrame {...texts} ref={ref} errorCode={fieldState.error?.message}>
      <Stack role="group" aria-label={texts.label} gap="sm">
        {choices.map(({ value, ...choice }) => (
          <ChoiceCard
            key={value}
            {...choice}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => field.onChange(toggleValue(selectedValues, value))}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}
