import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useBenefitActions } from '@/hooks/benefits/useBenefitActions';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useFormat } from '@/hooks/useFormat';
import type { Entitlement } from '@/lib/benefits/entitlements';
import { findBalance } from '@/lib/benefits/overview';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import { AllowanceNotes } from './AllowanceNotes';
import { BenefitExplanation } from './BenefitExplanation';
import { BenefitHero } from './BenefitHero';
import { InsuranceNote } from './BenefitNotes';
import { BenefitReferences } from './BenefitReferences';
import { ClaimNotices } from './ClaimNotices';
import { ExpenseSheet } from './ExpenseSheet';
import { TrackingSection } from './TrackingSection';

interface Props {
  profile: Profile;
  entitlement: Entitlement;
  entitlements: readonly Entitlement[];
  onOpen: (code: string) => void;
}

/** The page of a benefit that the profile can claim, with its budget, status and next actions. */
export function EligibleBenefit({ profile, entitlement, entitlements, onOpen }: Props) {
  const { localize } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { balances = [], claims = [] } = useBudgets(profile).data ?? {};
  const { benefit, amountCents } = entitlement;
  const { code } = benefit;
  const [mainAction, ...otherActions] = useBenefitActions(profile, benefit, () => setIsSheetOpen(true));
  const ownClaims = claims.filter((claim) => [claim.benefit.code, claim.benefit.budgetCode].includes(code));

  return (
    <Screen title={localize(benefit.name)} isRefreshable footer={mainAction && <Button {...mainAction} />}>
      <BenefitHero
        benefit={benefit}
        amountCents={amountCents}
        careLevel={getCareLevelNumber(profile.careLevel)}
        balance={findBalance(balances, code)}
      />
      {amountCents !== null && <InsuranceNote profile={profile} />}
      <AllowanceNotes profile={profile} benefitCode={code} />
      <ClaimNotices profileId={profile.id} claims={ownClaims} />
      <BenefitExplanation benefit={benefit} />
      {otherActions.length > 0 && (
        <List>
          {otherActions.map(({ label, icon, onPress }) => (
            <ListRow key={label} title={label} icon={icon} onPress={onPress} />
          ))}
        </List>
      )}
      <TrackingSection profile={profile} benefit={benefit} />
      <BenefitReferences benefit={benefit} entitlements={entitlements} profile={profile} onOpen={onOpen} />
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
