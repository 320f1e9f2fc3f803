import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { isClaimable } from '@/lib/benefits/claims';
import { isCombinable, SWITCH_LETTER_TYPE } from '@/lib/benefits/combination';
import { findBalance } from '@/lib/benefits/overview';
import { getProvidersTarget } from '@/lib/benefits/targets';
import type { Benefit } from '@/lib/benefits/types';
import type { NavigationTarget } from '@/lib/navigation/target';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { useBudgets } from './useBudgets';

type BenefitAction = { label: string; icon: IconName; onPress: () => void };

/** What the user can do about `benefit`, with the main action first. */
export function useBenefitActions(
  profile: Profile,
  benefit: Benefit,
  onAddExpense: () => void,
): BenefitAction[] {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const { balances = [], claims = [] } = useBudgets(profile).data ?? {};
  const { canManage } = getCapabilities(profile);
  const profileId = profile.id;
  const { code, letterType } = benefit;
  const balance = findBalance(balances, code);

  function createLink(label: string, icon: IconName, target: NavigationTarget): BenefitAction {
    return { label, icon, onPress: () => openTarget(target) };
  }

  function createLetterLink(label: string): BenefitAction | false {
    if (!canManage || letterType === null) return false;
    const usedBudgetCents = findBalance(balances, benefit.budgetCode)?.usedCents;
    const prefill =
      letterType === 'short_term_care_application' && usedBudgetCents ? { usedBudgetCents } : undefined;
    const params = { profileId, letterType, prefill };
    return createLink(label, 'file-document-edit-outline', { screen: 'Letter', params });
  }

  const isSwitchLetter = letterType === SWITCH_LETTER_TYPE;
  const isClaimLetter = letterType?.endsWith('_claim') ?? false;
  // Unclaimed expenses offer the letter themselves, already filled in.
  const hasClaim = claims.some((claim) => claim.benefit.code === code);
  const addExpense = canManage &&
    benefit.acceptsExpenses && {
      label: t('benefits.expenses.add'),
      icon: 'plus' as const,
      onPress: onAddExpense,
    };
  // Help that a provider bills must be found before there is anything to record.
  const isRecordingFirst = isClaimable(benefit) || Boolean(balance?.usedCents);

  return [
    isRecordingFirst && addExpense,
    !isSwitchLetter && !isClaimLetter && createLetterLink(t('benefits.detail.writeApplication')),
    benefit.providerCategory !== null &&
      createLink(t('benefits.detail.findProvider'), 'map-marker-outline', getProvidersTarget(benefit)),
    isCombinable(benefit) &&
      createLink(t('benefits.combination.link'), 'scale-balance', {
        screen: 'Combination',
        params: { profileId },
      }),
    isSwitchLetter && createLetterLink(t('benefits.combination.change')),
    isClaimLetter && !hasClaim && createLetterLink(t('benefits.claims.action')),
    !isRecordingFirst && addExpense,
    balance !== undefined &&
      createLink(t('benefits.budgets.title'), 'wallet-outline', { screen: 'Budgets', params: { profileId } }),
  ].filter((action) => action !== false);
}
