import { useState } from 'react';
import { get, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LetterFormControl } from '@/hooks/letters/useLetterStepForm';
import type { LetterTexts } from '@/hooks/letters/useLetterTexts';
import { useConfirm } from '@/hooks/useConfirm';
import { createItemInputs, type LetterInputs } from '@/lib/letters/inputs';
import { parseItem } from '@/lib/letters/parseStep';
import type { LetterField } from '@/services/api/generated/types.gen';

import { LetterInput } from './LetterInput';

interface Props {
  control: LetterFormControl;
  field: LetterField;
  texts: LetterTexts;
}

/** A field with any number of items, such as receipts. */
export function LetterListInput({ control, field, texts }: Props) {
  const { fields: rows, append, remove } = useFieldArray({ control, name: field.name });
  const canRemove = field.isOptional || rows.length > 1;
  return (
    <Stack>
      {rows.map(({ id }, index) => (
        <ListItem
          key={id}
          control={control}
          field={field}
          texts={texts}
          index={index}
          onRemove={canRemove ? () => remove(index) : undefined}
        />
      ))}
      {rows.length < field.maxLength && (
        <Button
          variant="tonal"
          icon="plus"
          label={texts.getText(field.addLabel ?? field.label)}
          onPress={() => append(createItemInputs(field.fields), { shouldFocus: false })}
        />
      )}
    </Stack>
  );
}

/** An item that is complete from the start shows only its summary, so that a long list stays short. */
function ListItem({
  control,
  field,
  texts,
  index,
  onRemove,
}: Props & { index: number; onRemove?: () => void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const path = `${field.name}.${index}`;
  const inputs: LetterInputs = useWatch({ control, name: path }) ?? {};
  const { item, errors } = parseItem(field.fields, inputs);
  const hasShownError = get(useFormState({ control, name: path }).errors, path) !== undefined;
  const [isOpen, setIsOpen] = useState(Object.keys(errors).length > 0);
  if (hasShownError && !isOpen) setIsOpen(true);

  const title = `${texts.getText(field.label)} ${index + 1}`;
  const summary = texts.summarizeItem(field.fields, item);

  async function confirmRemove() {
    const isConfirmed =
      summary === '' ||
      (await confirm({
        title: t('letters.removeItem.title', { title }),
        text: summary,
        confirmLabel: t('letters.removeItem.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove?.();
  }

  return (
    <Card>
      <Row gap="xs">
        <Text role="heading" variant="row" style={styles.title}>
          {title}
        </Text>
        {!isOpen && (
          <RoundButton
            icon="pencil-outline"
            color="primary"
            label={t('letters.editItem', { title })}
            isPlain
            onPress={() => setIsOpen(true)}
          />
        )}
        {onRemove && (
          <RoundButton
            icon="trash-can-outline"
            label={t('letters.removeItem.label', { title })}
            isPlain
            onPress={confirmRemove}
          />
        )}
      </Row>
      {isOpen ? (
        field.fields.map((itemField) => (
          <LetterInput
            key={itemField.name}
            control={control}
            name={`${path}.${itemField.name}`}
            field={itemField}
            texts={texts}
          />
        ))
      ) : (
        <Text color="onSurfaceVariant">{summary}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
