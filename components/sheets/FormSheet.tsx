import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  form: { submit: () => void; isSubmitting: boolean };
  submitLabel?: string;
}

/** A short form with a sticky save button. Closing it keeps the draft of `useDraftForm`. */
export function FormSheet({ form, submitLabel, ...sheetProps }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button label={submitLabel ?? t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    />
  );
}
