import { type FieldValues, useController } from 'react-hook-form';

import { ChoiceGroup, type ChoiceGroupProps } from '@/components/ui/ChoiceGroup';

import { type FieldBinding, FieldFrame, type FieldTexts } from './FieldFrame';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  FieldTexts &
  Pick<ChoiceGroupProps<string | number | boolean>, 'choices' | 'layout'>;

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  layout,
  ...texts
}: Props<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame {...texts} ref={ref} errorCode={fieldState.error?.message}>
      <ChoiceGroup
        label={texts.label}
        choices={choices}
        layout={layout}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
