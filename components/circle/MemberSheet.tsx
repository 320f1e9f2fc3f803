import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRoleChoices } from '@/hooks/circle/useCircleTexts';
import { useMemberActions } from '@/hooks/circle/useMemberActions';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useToast } from '@/hooks/useToast';
import { getAssignableRole, type Member } from '@/lib/circle/circle';
import { getBerlinDate } from '@/lib/dates/berlin';
import type { Profile } from '@/lib/profiles/profile';

interface Props {
  profile: Profile;
  member: Member;
  onClose: () => void;
  children?: ReactNode;
}

/** Lets the owner change a member's role or remove them. */
export function MemberSheet({ profile, member, onClose, children }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const roleChoices = useRoleChoices();
  const { changeRole, removeMember } = useMemberActions(profile.id);
  const [role, setRole] = useState(getAssignableRole(member));
  const name = member.displayName;

  const save = useAction(async () => {
    if (role !== member.role) {
      await changeRole(member.userId, role);
      showToast(t(`circle.member.${role}Toast`, { name }));
    }
    onClose();
  });

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('circle.member.removeTitle', { name }),
      text: t('circle.member.removeText', { name }),
      confirmLabel: t('circle.member.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(member.userId);
    showToast(t('circle.member.removedToast', { name }));
    onClose();
  });

  return (
    <FormSheet title={name} form={{ submit: save.run, isSubmitting: save.isPending }} onClose={onClose}>
      <Text color="onSurfaceVariant">
        {t('circle.member.since', { date: formatDate(getBerlinDate(member.joinedAt)) })}
      </Text>
      {children}
      <ChoiceGroup
        label={t('circle.roleChoices.label')}
        choices={roleChoices}
        value={role}
        onChange={setRole}
      />
      <ListRow
        icon="account-remove-outline"
        tint="error"
        title={t('circle.member.remove')}
        onPress={remove.run}
      />
    </FormSheet>
  );
}
