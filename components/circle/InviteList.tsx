import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useValidityText } from '@/hooks/circle/useCircleTexts';
import { getAssignableRole, type Invite } from '@/lib/circle/circle';
import type { InviteLink } from '@/services/api/generated/types.gen';

import { OpenInviteSheet } from './OpenInviteSheet';

interface Props {
  profileId: string;
  invites: Invite[];
  onLinkCreated: (link: InviteLink) => void;
}

export function InviteList({ profileId, invites, onLinkCreated }: Props) {
  const { t } = useTranslation();
  const getValidityText = useValidityText();
  const [openInviteId, setOpenInviteId] = useState<string>();
  const openInvite = invites.find(({ id }) => id === openInviteId);

  if (invites.length === 0) return null;
  return (
    <Section title={t('circle.invites.title')}>
      <List>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            icon={invite.email ? 'email-outline' : 'link-variant'}
            tint={invite.isExpired ? 'neutral' : 'task'}
            title={invite.email ?? t('circle.link.title')}
            subtitle={
              invite.isExpired
                ? undefined
                : `${t(`circle.roleChoices.${getAssignableRole(invite)}`)} · ${getValidityText(invite)}`
            }
            onPress={() => setOpenInviteId(invite.id)}
          >
            {invite.isExpired && (
              <Row>
                <Pill icon="clock-outline" tint="neutral" label={t('circle.invites.expired')} />
              </Row>
            )}
          </ListRow>
        ))}
      </List>
      {openInvite && (
        <OpenInviteSheet
          profileId={profileId}
          invite={openInvite}
          onLinkCreated={onLinkCreated}
          onClose={() => setOpenInviteId((id) => (id === openInvite.id ? undefined : id))}
        />
      )}
    </Section>
  );
}
