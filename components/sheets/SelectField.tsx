import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { type Choice, ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ListRow } from '@/components/ui/ListRow';

import { type FieldBinding, FieldFrame, type FieldTexts } from './FieldFrame';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  FieldTexts & { choices: readonly Choice<string>[] };

/** Shows only the selected choice until it is pressed. For a long list whose default is usually right. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  ...texts
}: Props<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isExpanded, setIsExpanded] = useState(false);
  const selected = choices.find(({ value }) => value === field.value);

  function selectValue(value: string): void {
    field.onChange(value);
    setIsExpanded(false);
  }

  return (
    <FieldFrame {...texts} ref={ref} errorCode={fieldState.error?.message}>
      {selected && !isExpanded ? (
        <Card isCompact>
          <ListRow
            title={selected.label}
            subtitle={selected.description}
            icon={selected.icon}
            tint={selected.tint}
            isExpanded={false}
            onPress={() => setIsExpanded(true)}
          />
        </Card>
      ) : (
        <ChoiceGroup label={texts.label} choices={choices} value={field.value} onChange={selectValue} />
      )}
    </FieldFrame>
  );
}
