import { type FieldValues, useController } from 'react-hook-form';

import { ChoiceCard } from '@/components/ui/ChoiceCard';

import { FieldContainer } from './FieldContainer';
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
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <FieldContainer ref={ref}>
      <ChoiceCard
        {...texts}
        role="checkbox"
        isSelected={isChecked}
        onPress={() => field.onChange(!isChecked)}
      />
      <FieldError code={fieldState.error?.message} />
    </FieldContainer>
  );
}
