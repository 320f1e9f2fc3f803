import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useValidityText } from '@/hooks/circle/useCircleTexts';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import type { InviteLink } from '@/services/api/generated/types.gen';

/** Shows a new share link, with its code to read out. */
export function InviteLinkSheet({ link, onClose }: { link: InviteLink; onClose: () => void }) {
  const { t } = useTranslation();
  const { shareText } = useAdapters();
  const getValidityText = useValidityText();
  const share = useAction(() => shareText(t('circle.link.message', { url: link.url })));

  return (
    <Sheet
      title={t('circle.link.title')}
      onClose={onClose}
      footer={<Button icon="share-variant-outline" label={t('circle.link.share')} onPress={share.run} />}
    >
      <Text>{t('circle.link.text')}</Text>
      <Card>
        <Text selectable variant="section" color="primary" isCentered>
          {link.token}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" isCentered>
          {getValidityText(link)}
        </Text>
      </Card>
      <Note icon="shield-check-outline" text={t('circle.link.note')} />
    </Sheet>
  );
}
