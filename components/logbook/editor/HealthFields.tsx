import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/sheets/ChoiceField';
import { TextField } from '@/components/sheets/TextField';
import type { EntryForm } from '@/hooks/logbook/useEntryForm';
import { HEALTH_KINDS, MAX_PAIN } from '@/lib/logbook/healthValues';

const PAIN_CHOICES = Array.from({ length: MAX_PAIN + 1 }, (_, level) => ({
  value: String(level),
  label: String(level),
}));

const KEYBOARDS = {
  weight: { kind: 'decimal' },
  temperature: { kind: 'decimal' },
  // A decimal pad has no slash.
  blood_pressure: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
  other: {},
} as const;

export function HealthFields({ control }: Pick<EntryForm, 'control'>) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'healthKind' });
  const kindChoices = HEALTH_KINDS.map((value) => ({ value, label: t(`logbook.healthKinds.${value}`) }));
  const valueField = kind && {
    control,
    name: 'healthValue' as const,
    label: t(`logbook.editor.healthValues.${kind}.label`),
    hint: t(`logbook.editor.healthValues.${kind}.hint`),
  };

  return (
    <>
      <ChoiceField
        control={control}
        name="healthKind"
        layout="chips"
        label={t('logbook.editor.healthKind')}
        choices={kindChoices}
      />
      {valueField &&
        (kind === 'pain' ? (
          <ChoiceField {...valueField} layout="chips" choices={PAIN_CHOICES} />
        ) : (
          <TextField {...valueField} {...KEYBOARDS[kind]} />
        ))}
    </>
  );
}
