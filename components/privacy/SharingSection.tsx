import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/circle/MemberAvatar';
import { MemberSheet } from '@/components/circle/MemberSheet';
import { MembershipSection } from '@/components/circle/MembershipSection';
import { IconBadge } from '@/components/ui/IconBadge';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUserId } from '@/hooks/account/useAuthState';
import { useSharing } from '@/hooks/privacy/usePrivacyQueries';
import { getCapabilities, getPersonOptions, type Profile } from '@/lib/profiles/profile';
import type { ProfileSharing } from '@/services/api/generated/types.gen';

import { ProviderAccessSheet } from './ProviderAccessSheet';
import { VisibilityCard } from './VisibilityCard';

/** Everyone but the user who sees something of `profile`. The owner can end each access. */
export function SharingSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const query = useSharing(profile.id);
  const owner = query.data?.members.find(({ role }) => role === 'owner');

  return (
    <>
      <Section title={t('privacy.sharing.title', getPersonOptions(profile))}>
        <QueryBoundary query={query} skeleton={<Skeleton rowCount={2} />}>
          {(sharing) => <SharingList profile={profile} sharing={sharing} />}
        </QueryBoundary>
      </Section>
      {owner && !getCapabilities(profile).canManage && (
        <MembershipSection profile={profile} ownerName={owner.displayName} />
      )}
    </>
  );
}

function SharingList({
  profile,
  sharing: { members, providers },
}: {
  profile: Profile;
  sharing: ProfileSharing;
}) {
  const { t } = useTranslation();
  const ownUserId = useUserId();
  const [openId, setOpenId] = useState<string | null>(null);
  const { canManage } = getCapabilities(profile);
  const openMember = members.find(({ userId }) => userId === openId);
  const openProvider = providers.find(({ providerId }) => providerId === openId);
  const closeSheet = () => setOpenId(null);

  if (members.length === 1 && providers.length === 0) {
    return (
      <ListRow
        icon="lock-outline"
        title={t('privacy.sharing.nobody')}
        subtitle={t('privacy.sharing.nobodyText')}
      />
    );
  }
  return (
    <>
      <List>
        {members.map(
          ({ userId, displayName, role }, index) =>
            userId !== ownUserId && (
              <ListRow
                key={userId}
                leading={<MemberAvatar name={displayName} index={index} />}
                title={displayName}
                subtitle={t(`circle.roles.${role}`)}
                onPress={canManage ? () => setOpenId(userId) : undefined}
              />
            ),
        )}
        {providers.map(({ providerId, name }) => (
          <ListRow
            key={providerId}
            leading={<IconBadge icon="domain" tint="task" isRound />}
            title={name}
            subtitle={t('privacy.sharing.providerSummary')}
            onPress={() => setOpenId(providerId)}
          />
        ))}
      </List>
      {openMember && (
        <MemberSheet profile={profile} member={openMember} onClose={closeSheet}>
          <VisibilityCard viewer="member" />
        </MemberSheet>
      )}
      {openProvider && (
        <ProviderAccessSheet profileId={profile.id} provider={openProvider} onClose={closeSheet} />
      )}
    </>
  );
}
