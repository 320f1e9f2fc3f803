import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/hooks/useConfirm';

interface Props {
  title: string;
  text: string;
  action: ButtonProps;
  onDiscard: () => void;
}

/** Offers to go on with the answers that are on the phone, or to discard them. */
export function ResumePrompt({ title, text, action, onDiscard }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('assessment.resume.discardTitle'),
      text: t('assessment.resume.discardText'),
      confirmLabel: t('assessment.resume.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Screen
      title={t('assessment.title')}
      footer={
        <>
          <Button trailingIcon="arrow-right" {...action} />
          <Button variant="text" label={t('assessment.resume.restart')} onPress={confirmDiscard} />
        </>
      }
    >
      <EmptyState icon="gauge" title={title} text={text} />
    </Screen>
  );
}
