import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Stack } from '@/components/ui/Stack';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { createOptionalSchema, createTextParser } from '@/lib/input/schemas';

const MAX_EXAMPLE_LENGTH = 1000;
const exampleSchema = z.object({ text: createOptionalSchema(createTextParser(MAX_EXAMPLE_LENGTH)) });

interface Props {
  /** The topic of the example, which titles the sheet. */
  title: string;
  text: string | undefined;
  addLabel: string;
  draftKey: string;
  /** Receives `null` when the user has emptied the field. */
  onSave: (text: string | null) => Promise<unknown>;
}

function ExampleSheet({ title, text = '', draftKey, onSave, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useDraftForm({
    draftKey,
    schema: exampleSchema,
    defaultValues: { text },
    onSubmit: async (values) => {
      await onSave(values.text);
      onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        kind="multiline"
        autoFocus
        label={t('assessment.example.label')}
        hint={t('assessment.example.hint')}
      />
    </FormSheet>
  );
}

/** The family's example from daily life for one question, and the link that edits it. */
export function ExampleNote(props: Props) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const label = props.text ? t('assessment.example.edit') : props.addLabel;
  return (
    <Stack gap="xs">
      {props.text ? <Note icon="format-quote-open" text={props.text} /> : null}
      <LinkButton
        icon={props.text ? 'pencil-outline' : 'plus'}
        label={label}
        accessibilityLabel={`${label}: ${props.title}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ExampleSheet {...props} onClose={() => setIsEditing(false)} />}
    </Stack>
  );
}
