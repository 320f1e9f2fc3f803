import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/sheets/ChoiceField';
import { DateField } from '@/components/sheets/DateField';
import { type InputKind, TextField } from '@/components/sheets/TextField';
import { Text } from '@/components/ui/Text';
import type { LetterFormControl } from '@/hooks/letters/useLetterStepForm';
import type { LetterTexts } from '@/hooks/letters/useLetterTexts';
import { getToday } from '@/lib/dates/berlin';
import type { LetterItemField } from '@/services/api/generated/types.gen';

import { CheckboxCardsField } from './CheckboxCardsField';

const INPUT_KINDS: Partial<Record<LetterItemField['kind'], InputKind>> = {
  name: 'name',
  street: 'name',
  city: 'name',
  long_text: 'multiline',
  postcode: 'postcode',
  phone: 'phone',
  insurance_number: 'identifier',
  iban: 'identifier',
  decimal: 'decimal',
  number: 'integer',
};

interface Props {
  control: LetterFormControl;
  /** The field's path in the form. */
  name: string;
  field: LetterItemField;
  texts: LetterTexts;
}

/** The control for any field of a letter type, except a list. */
export function LetterInput({ control, name, field, texts: { getText, getHint } }: Props) {
  const { t } = useTranslation();
  const fieldProps = {
    control,
    name,
    label: getText(field.label),
    hint: getHint(field.help),
    isOptional: field.isOptional,
  };
  const choices = field.options.map(({ value, label, help }) => ({
    value,
    label: getText(label),
    description: getHint(help),
  }));

  switch (field.kind) {
    case 'reference':
      return null;
    case 'choice':
      return <ChoiceField {...fieldProps} choices={choices} />;
    case 'multiple_choice':
      return <CheckboxCardsField {...fieldProps} choices={choices} />;
    case 'yes_no':
      return (
        <ChoiceField
          {...fieldProps}
          layout="chips"
          choices={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
        />
      );
    case 'date':
      return <DateField {...fieldProps} maximumDate={field.dateRange === 'past' ? getToday() : undefined} />;
    case 'euro':
      return (
        <TextField
          {...fieldProps}
          kind="decimal"
          trailing={<Text color="onSurfaceVariant">{'€\u2003'}</Text>}
        />
      );
    default:
      return <TextField {...fieldProps} kind={INPUT_KINDS[field.kind]} />;
  }
}
