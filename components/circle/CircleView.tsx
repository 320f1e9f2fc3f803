import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useInviteActions, useInvites } from '@/hooks/circle/useInvites';
import { useMembers } from '@/hooks/circle/useMembers';
import { useAction } from '@/hooks/useAction';
import { isCircleFull, MAX_CIRCLE_SIZE } from '@/lib/circle/circle';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { InviteLink } from '@/services/api/generated/types.gen';

import { CircleHero } from './CircleHero';
import { EmailInviteSheet } from './EmailInviteSheet';
import { InviteLinkSheet } from './InviteLinkSheet';
import { InviteList } from './InviteList';
import { MemberList } from './MemberList';
import { MembershipSection } from './MembershipSection';
import { VisibilitySection } from './VisibilitySection';

export function CircleView({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const membersQuery = useMembers(profile.id);
  const invitesQuery = useInvites(profile);
  const { createLink } = useInviteActions(profile.id);
  const [isInviting, setIsInviting] = useState(false);
  const [link, setLink] = useState<InviteLink>();
  const openNewLink = useAction(async () => setLink(await createLink()));
  const { canManage } = getCapabilities(profile);
  const ownerName = membersQuery.data?.find(({ role }) => role === 'owner')?.displayName ?? '';
  const isFull = isCircleFull(membersQuery.data ?? [], invitesQuery.data ?? []);

  const footer = (
    <>
      <Button icon="email-outline" label={t('circle.form.title')} onPress={() => setIsInviting(true)} />
      <Button
        variant="text"
        icon="link-variant"
        label={t('circle.link.create')}
        isLoading={openNewLink.isPending}
        onPress={openNewLink.run}
      />
    </>
  );

  return (
    <Screen title={t('circle.title')} isRefreshable footer={canManage && !isFull ? footer : undefined}>
      <QueryBoundary query={membersQuery} skeleton={<Skeleton cardHeights={[150]} />}>
        {(members) => (
          <>
            <CircleHero profile={profile} members={members} />
            {profile.archived && (
              <Notice icon="archive-outline" tint="neutral" text={t('circle.archived', { ownerName })} />
            )}
            {canManage && isFull && <Notice text={t('circle.full', { limit: MAX_CIRCLE_SIZE })} />}
            <MemberList profile={profile} members={members} />
            {canManage && (
              <QueryBoundary query={invitesQuery} skeleton={null}>
                {(invites) => <InviteList profileId={profile.id} invites={invites} onLinkCreated={setLink} />}
              </QueryBoundary>
            )}
            <VisibilitySection ownerName={canManage ? undefined : ownerName} />
            {!canManage && <MembershipSection profile={profile} ownerName={ownerName} />}
          </>
        )}
      </QueryBoundary>
      {isInviting && <EmailInviteSheet profileId={profile.id} onClose={() => setIsInviting(false)} />}
      {link && <InviteLinkSheet link={link} onClose={() => setLink(undefined)} />}
    </Screen>
  );
}
