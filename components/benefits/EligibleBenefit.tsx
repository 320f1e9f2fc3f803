import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { isCombinable } from '@/lib/benefits/combination';
import type { Entitlement } from '@/lib/benefits/entitlements';
import { findBalance } from '@/lib/benefits/overview';
import { getClaimTarget, getProvidersTarget } from '@/lib/benefits/targets';
import { getCapabilities, getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import { BenefitExplanation } from './BenefitExplanation';
import { BenefitHero } from './BenefitHero';
import { InsuranceNote } from './BenefitNotes';
import { BenefitReferences } from './BenefitReferences';
import { ClaimNotices } from './ClaimNotices';
import { ExpenseSheet } from './ExpenseSheet';
import { TrackingSection } from './TrackingSection';

type Action = { label: string; icon: IconName; onPress: () => void };

interface Props {
  profile: Profile;
  entitlement: Entitlement;
  entitlements: readonly Entitlement[];
  onOpen: (code: string) => void;
}

/** The page of a benefit that the profile can claim, with its budget, status and next actions. */
export function EligibleBenefit({ profile, entitlement, entitlements, onOpen }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { balances = [], claims = [] } = useBudgets(profile).data ?? {};
  const { benefit, amountCents } = entitlement;
  const { code, letterType } = benefit;
  const profileId = profile.id;
  const { canManage } = getCapabilities(profile);
  const balance = findBalance(balances, code);
  const ownClaims = claims.filter((claim) => [claim.benefit.code, claim.benefit.budgetCode].includes(code));

  function openLetter(type: string): void {
    const claim = ownClaims.find((candidate) => candidate.letterType === type);
    const usedBudgetCents = findBalance(balances, benefit.budgetCode)?.usedCents;
    const prefill =
      type === 'short_term_care_application' && usedBudgetCents ? { usedBudgetCents } : undefined;
    openTarget(
      claim
        ? getClaimTarget(profileId, claim)
        : { screen: 'Letter', params: { profileId, letterType: type, prefill } },
    );
  }

  /** The first action is the screen's main one. */
  function listActions(): Action[] {
    const actions: Action[] = [];
    const addAction = (label: string, icon: IconName, onPress: () => void) =>
      actions.push({ label, icon, onPress });
    if (canManage && benefit.acceptsExpenses)
      addAction(t('benefits.expenses.add'), 'plus', () => setIsSheetOpen(true));
    if (canManage && letterType) {
      addAction(t('benefits.detail.writeLetter'), 'file-document-edit-outline', () => openLetter(letterType));
    }
    if (benefit.providerCategory) {
      addAction(t('benefits.detail.findProvider'), 'map-marker-outline', () =>
        openTarget(getProvidersTarget(benefit)),
      );
    }
    if (isCombinable(benefit)) {
      addAction(t('benefits.combination.link'), 'scale-balance', () =>
        navigation.navigate('Combination', { profileId }),
      );
    }
    if (balance) {
      addAction(t('benefits.budgets.title'), 'wallet-outline', () =>
        navigation.navigate('Budgets', { profileId }),
      );
    }
    return actions;
  }

  const [mainAction, ...otherActions] = listActions();
  return (
    <Screen title={localize(benefit.name)} isRefreshable footer={mainAction && <Button {...mainAction} />}>
      <BenefitHero
        benefit={benefit}
        amountCents={amountCents}
        careLevel={getCareLevelNumber(profile.careLevel)}
        balance={balance}
      />
      {amountCents !== null && <InsuranceNote profile={profile} />}
      <ClaimNotices profileId={profileId} claims={ownClaims} />
      <BenefitExplanation benefit={benefit} />
      {otherActions.length > 0 && (
        <List>
          {otherActions.map(({ label, icon, onPress }) => (
            <ListRow key={label} title={label} icon={icon} onPress={onPress} />
          ))}
        </List>
      )}
      <TrackingSection profile={profile} benefit={benefit} />
      <BenefitReferences
        benefit={benefit}
        entitlements={entitlements}
        hasBeihilfe={profile.hasBeihilfe}
        onOpen={onOpen}
      />
      {isSheetOpen && (
        <ExpenseSheet
          profile={profile}
          expense={{ benefitCode: code }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
