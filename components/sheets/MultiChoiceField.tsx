import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import type { Choice } from '@/components/ui/ChoiceGroup';
import { Row } from '@/components/ui/Stack';
import { toggleValue } from '@/lib/input/toggleValue';

import { type FieldBinding, FieldFrame, type FieldTexts } from './FieldFrame';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  FieldTexts & { choices: readonly Choice<string>[] };

/** Chips of which any number can be selected. Its value is an array. */
export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  ...texts
}: Props<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const values: string[] = field.value ?? [];

  return (
    <FieldFrame {...texts} ref={ref} errorCode={fieldState.error?.message}>
      <Row isWrapping>
        {choices.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            icon={values.includes(value) ? 'check' : 'plus'}
            isSelected={values.includes(value)}
            onPress={() => field.onChange(toggleValue(values, value))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
