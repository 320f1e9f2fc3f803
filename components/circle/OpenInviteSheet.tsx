import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useValidityText } from '@/hooks/circle/useCircleTexts';
import { useInviteActions } from '@/hooks/circle/useInvites';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import type { Invite } from '@/lib/circle/circle';
import type { InviteLink } from '@/services/api/generated/types.gen';

interface Props {
  profileId: string;
  invite: Invite;
  onLinkCreated: (link: InviteLink) => void;
  onClose: () => void;
}

/** Lets the owner renew or revoke an invite that nobody has accepted. */
export function OpenInviteSheet({ profileId, invite, onLinkCreated, onClose }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const getValidityText = useValidityText();
  const { resendInvite, revokeInvite, createLink } = useInviteActions(profileId);
  const kind = invite.email ? 'email' : 'link';

  const renew = useAction(async () => {
    if (invite.email) {
      await resendInvite(invite.id);
      showToast(t('circle.form.sentToast'));
    } else {
      onLinkCreated(await createLink(invite.id));
    }
    onClose();
  });

  const revoke = useAction(async () => {
    const confirmation = {
      title: t('circle.invites.revokeTitle'),
      text: t('circle.invites.revokeText'),
      confirmLabel: t('circle.invites.revoke'),
      isDestructive: true,
    };
    if (!invite.isExpired && !(await confirm(confirmation))) return;
    await revokeInvite(invite.id);
    showToast(t('circle.invites.revokedToast'));
    onClose();
  });

  return (
    <Sheet
      title={t('circle.invite')}
      onClose={onClose}
      footer={
        <>
          <Button label={t(`circle.invites.${kind}Renew`)} isLoading={renew.isPending} onPress={renew.run} />
          <Button
            variant="dangerText"
            label={t(invite.isExpired ? 'common.delete' : 'circle.invites.revoke')}
            onPress={revoke.run}
          />
        </>
      }
    >
      <Card>
        <Text variant="row">{invite.email ?? t('circle.link.title')}</Text>
        <Text color="onSurfaceVariant">
          {invite.isExpired ? t('circle.invites.expired') : getValidityText(invite)}
        </Text>
      </Card>
      <Text>{t(`circle.invites.${kind}RenewText`)}</Text>
    </Sheet>
  );
}
