import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useMe } from '@/hooks/account/useMe';
import { useToday } from '@/hooks/useToday';
import type { Member } from '@/lib/circle/circle';
import { countDaysBetween, getBerlinDate } from '@/lib/dates/berlin';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { MemberAvatar } from './MemberAvatar';
import { MemberSheet } from './MemberSheet';

const NEW_MEMBER_DAY_COUNT = 7;

export function MemberList({ profile, members }: { profile: Profile; members: Member[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const ownUserId = useMe().data?.id;
  const [openUserId, setOpenUserId] = useState<string>();
  const openMember = members.find(({ userId }) => userId === openUserId);
  const { canManage } = getCapabilities(profile);

  function renderMember({ userId, displayName, role, joinedAt }: Member, index: number) {
    const isOwner = role === 'owner';
    const isNew = !isOwner && countDaysBetween(getBerlinDate(joinedAt), today) < NEW_MEMBER_DAY_COUNT;
    return (
      <ListRow
        key={userId}
        leading={<MemberAvatar name={displayName} index={index} />}
        title={userId === ownUserId ? t('circle.members.ownName', { name: displayName }) : displayName}
        subtitle={t(`circle.roles.${role}`)}
        onPress={canManage && !isOwner ? () => setOpenUserId(userId) : undefined}
      >
        {isNew && (
          <Row>
            <Pill label={t('circle.members.new')} />
          </Row>
        )}
      </ListRow>
    );
  }

  return (
    <Section title={t('circle.members.title')}>
      <List>{members.map(renderMember)}</List>
      {openMember && (
        <MemberSheet profile={profile} member={openMember} onClose={() => setOpenUserId(undefined)} />
      )}
    </Section>
  );
}
