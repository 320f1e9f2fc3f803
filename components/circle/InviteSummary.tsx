import { useTranslation } from 'react-i18next';

import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { Heading } from '@/components/ui/Heading';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { useValidityText } from '@/hooks/circle/useCircleTexts';
import { getAssignableRole } from '@/lib/circle/circle';
import type { InvitePreview } from '@/services/api/generated/types.gen';

/** What an invitee learns before accepting. */
export function InviteSummary({ invite }: { invite: InvitePreview }) {
  const { t } = useTranslation();
  const getValidityText = useValidityText();
  const { inviterName: ownerName, maskedEmail } = invite;
  const role = getAssignableRole(invite);

  return (
    <>
      <SpotIllustration icon="account-group-outline" />
      <Heading title={t('circle.received.title', { ownerName })} description={t('circle.received.text')} />
      <List>
        <ListRow
          icon={role === 'editor' ? 'pencil-outline' : 'book-open-outline'}
          title={t(`profiles.roles.${role}`)}
          subtitle={t('circle.visibility.sharedText')}
        />
        <ListRow
          icon="clock-outline"
          tint="task"
          title={getValidityText(invite)}
          subtitle={
            maskedEmail ? t('circle.received.address', { maskedEmail }) : t('circle.received.singleUse')
          }
        />
      </List>
      <Note
        icon="history"
        text={`${t('circle.historyNote', { ownerName })} ${t('circle.received.leaveNote')}`}
      />
    </>
  );
}
