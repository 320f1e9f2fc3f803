import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { Claim } from '@/lib/benefits/claims';
import { getClaimTarget } from '@/lib/benefits/targets';

/** Offers the reimbursement letter for each group of unclaimed expenses. */
export function ClaimNotices({ profileId, claims }: { profileId: string; claims: readonly Claim[] }) {
  const { t } = useTranslation();
  const { localize, formatEuro, formatDate } = useFormat();
  const openTarget = useOpenTarget();

  return claims.map((claim) => {
    const [{ providerName, serviceDate }] = claim.expenses;
    const text = t('benefits.claims.text', {
      name: localize(claim.benefit.name),
      count: claim.expenses.length,
      provider: providerName,
      date: formatDate(serviceDate),
    });
    return (
      <Notice
        key={claim.key}
        icon="cash-refund"
        title={t('benefits.claims.title', { amount: formatEuro(claim.coveredCents) })}
        text={claim.dueOn ? `${text} ${t('benefits.claims.dueOn', { date: formatDate(claim.dueOn) })}` : text}
        action={{
          label: t('benefits.claims.action'),
          onPress: () => openTarget(getClaimTarget(profileId, claim)),
        }}
      />
    );
  });
}
