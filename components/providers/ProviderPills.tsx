import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import type { ProviderSummary } from '@/lib/providers/types';

export function ProviderPills({ provider }: { provider: ProviderSummary }) {
  const { t } = useTranslation();
  const { getAvailabilityText } = useProviderTexts();
  const { certified, availability } = provider;
  if (!certified && availability === 'unknown') return null;
  return (
    <Row isWrapping gap="xs">
      {certified && <Pill icon="check-decagram" label={t('providers.certified')} />}
      {availability !== 'unknown' && (
        <Pill
          label={getAvailabilityText(provider)}
          tint={availability === 'available' ? 'note' : 'neutral'}
        />
      )}
    </Row>
  );
}
