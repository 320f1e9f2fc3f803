import { useTranslation } from 'react-i18next';

import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { useMembers } from '@/hooks/circle/useMembers';

export function useMemberNames(profileId: string) {
  const { t } = useTranslation();
  const members = useMembers(profileId).data;
  const userId = useSignedInUserId();

  /** Empty while the members are unknown. */
  function getName(memberId: string | null): string {
    if (memberId === userId) return t('common.you');
    if (memberId === null || !members) return '';
    return members.find((member) => member.userId === memberId)?.displayName ?? t('logbook.formerMember');
  }

  /** The other members, such as "Jonas und Maria", or an empty text. */
  function formatOthers(maxNameCount = Infinity): string {
    const names = (members ?? []).flatMap((member) => (member.userId === userId ? [] : member.displayName));
    if (names.length > maxNameCount) return t('logbook.people', { count: names.length });
    if (names.length < 2) return names.join();
    return t('logbook.lastOfList', { others: names.slice(0, -1).join(', '), last: names.at(-1) });
  }

  return { getName, formatOthers };
}
