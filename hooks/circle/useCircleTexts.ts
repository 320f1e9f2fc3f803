import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/ui/ChoiceGroup';
import { useFormat } from '@/hooks/useFormat';
import { ASSIGNABLE_ROLES, type AssignableRole } from '@/lib/circle/circle';
import { getBerlinDate } from '@/lib/dates/berlin';

export function useRoleChoices(): Choice<AssignableRole>[] {
  const { t } = useTranslation();
  return ASSIGNABLE_ROLES.map((role) => ({
    value: role,
    label: t(`circle.roleChoices.${role}`),
    description: t(`circle.roleChoices.${role}Description`),
  }));
}

/** Returns a function that gives "Gilt bis 24. Januar" for an invite. */
export function useValidityText(): (invite: { expiresAt: string }) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return ({ expiresAt }) =>
    t('circle.invites.validUntil', { date: formatDate(getBerlinDate(expiresAt), 'dayMonth') });
}
