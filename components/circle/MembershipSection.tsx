import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/account/useMe';
import { useMemberActions } from '@/hooks/circle/useMemberActions';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { getAssignableRole } from '@/lib/circle/circle';
import type { Profile } from '@/lib/profiles/profile';

/** A member's own role, and the way to leave the circle. */
export function MembershipSection({ profile, ownerName }: { profile: Profile; ownerName: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const openTarget = useOpenTarget();
  const { removeMember } = useMemberActions(profile.id);
  const ownUserId = useMe().data?.id;
  const role = getAssignableRole(profile);

  const leave = useAction(async (userId: string) => {
    const isConfirmed = await confirm({
      title: t('circle.membership.leaveTitle'),
      text: t('circle.membership.leaveText', { name: profile.displayName, ownerName }),
      confirmLabel: t('circle.membership.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(userId);
    openTarget({ screen: 'Main' });
  });

  return (
    <Section title={t('circle.membership.title')} description={t(`circle.membership.${role}`, { ownerName })}>
      <Note icon="history" text={t('circle.historyNote', { ownerName })} />
      {ownUserId && (
        <ListRow
          icon="logout"
          tint="error"
          title={t('circle.membership.leave')}
          onPress={() => leave.run(ownUserId)}
        />
      )}
    </Section>
  );
}
