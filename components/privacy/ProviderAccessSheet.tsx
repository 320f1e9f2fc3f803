import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { useEndProviderAccess } from '@/hooks/privacy/useAccessActions';
import { useFormat } from '@/hooks/useFormat';
import { getBerlinDate } from '@/lib/dates/berlin';
import type { SharingProvider } from '@/services/api/generated/types.gen';

import { VisibilityCard } from './VisibilityCard';

interface Props {
  profileId: string;
  provider: SharingProvider;
  onClose: () => void;
}

export function ProviderAccessSheet({ profileId, provider, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const endAccess = useEndProviderAccess(profileId, onClose);
  const endText = provider.visibleUntil
    ? t('privacy.sharing.providerUntil', { date: formatDate(getBerlinDate(provider.visibleUntil)) })
    : t('privacy.sharing.providerOpen');

  return (
    <Sheet
      title={provider.name}
      onClose={onClose}
      footer={
        <Button
          icon="eye-off-outline"
          label={t('privacy.sharing.endAccess')}
          variant="dangerText"
          isLoading={endAccess.isPending}
          onPress={() => endAccess.run(provider)}
        />
      }
    >
      <VisibilityCard viewer="provider" />
      <Note icon="timer-sand" text={endText} />
    </Sheet>
  );
}
