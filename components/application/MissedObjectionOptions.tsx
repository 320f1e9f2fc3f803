import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';

const OPTIONS = ['review', 'notice', 'reinstatement', 'application'] as const;

export function MissedObjectionOptions() {
  const { t } = useTranslation();
  const fillPlaceholders = usePlaceholderFiller();
  const figures = {
    yearCount: fillPlaceholders('{{number:review_back_payment_years}}'),
    monthCount: fillPlaceholders('{{number:reinstatement_months}}'),
  };
  return OPTIONS.map((option) => (
    <Stack key={option} gap="xs">
      <Text variant="bodyStrong">{t(`application.missedOptions.${option}.title`)}</Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {t(`application.missedOptions.${option}.text`, figures)}
      </Text>
    </Stack>
  ));
}
