import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { getClaimPriority, listLapses } from '@/lib/benefits/reminders';
import { getBenefitTarget, getClaimTarget } from '@/lib/benefits/targets';
import type { NextStep } from '@/lib/home/nextStep';
import type { Profile } from '@/lib/profiles/profile';

import { useBenefitTrackings } from './useBenefitTracking';
import { useBudgets } from './useBudgets';

/** Home's candidates: money that lapses, and money that the fund still owes. */
export function useBenefitNextSteps(profile: Profile): NextStep[] {
  const { t } = useTranslation();
  const { localize, formatEuro, formatDate } = useFormat();
  const today = useToday();
  const trackings = useBenefitTrackings(profile.id);
  const { balances = [], claims = [] } = useBudgets(profile).data ?? {};

  const lapseSteps = listLapses(balances, trackings, today)
    .filter(({ balance, priority }) => priority !== 'suggestion' || balance.benefit.section === 'featured')
    .map(({ balance: { benefit, remainingCents, periodEnd }, priority }): NextStep => ({
      id: `lapse/${benefit.code}`,
      priority,
      dueOn: periodEnd,
      title: t(priority === 'suggestion' ? 'benefits.budgets.unusedStep' : 'benefits.budgets.lapseStep', {
        name: localize(benefit.name),
        amount: formatEuro(remainingCents),
        date: formatDate(periodEnd, 'dayMonth'),
      }),
      actionLabel: t('benefits.budgets.stepAction'),
      target: getBenefitTarget(profile.id, benefit.code),
    }));
  const claimSteps = claims.map((claim): NextStep => ({
    id: `claim/${claim.key}`,
    priority: getClaimPriority(claim, today),
    dueOn: claim.dueOn ?? undefined,
    title: t('benefits.claims.step', { amount: formatEuro(claim.coveredCents) }),
    actionLabel: t('benefits.claims.action'),
    target: getClaimTarget(profile.id, claim),
  }));
  return [...lapseSteps, ...claimSteps];
}
