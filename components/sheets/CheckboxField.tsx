import { type FieldValues, useController } from 'react-hook-form';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Stack } from '@/components/ui/Stack';

import { type FieldBinding, FieldError } from './FieldFrame';

interface Props<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
  description?: string;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...texts
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <Stack gap="xs">
      <ChoiceCard
        {...texts}
        role="checkbox"
        isSelected={isChecked}
        onPress={() => field.onChange(!isChecked)}
      />
      <FieldError code={fieldState.error?.message} />
    </Stack>
  );
}
