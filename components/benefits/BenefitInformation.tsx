import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Entitlement } from '@/lib/benefits/entitlements';
import type { Benefit } from '@/lib/benefits/types';
import type { Profile } from '@/lib/profiles/profile';

import { BenefitExplanation } from './BenefitExplanation';
import { BenefitHero } from './BenefitHero';
import { InsuranceNote } from './BenefitNotes';
import { BenefitReferences } from './BenefitReferences';
import { IneligibilityCard } from './IneligibilityCard';
import { MissingFactNotice } from './MissingFactNotice';

interface Props {
  benefit: Benefit;
  entitlements: readonly Entitlement[];
  profile: Profile | undefined;
  careLevel: number | null;
  onOpen: (code: string) => void;
}

/** The page of a benefit that cannot be claimed as things stand: for a guest, another level or an unmet condition. */
export function BenefitInformation({ benefit, entitlements, profile, careLevel, onOpen }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { getReasonText } = useBenefitTexts();
  const entitlement = entitlements.find((candidate) => candidate.benefit.code === benefit.code);
  const isObtainable = entitlement && entitlement.eligibility !== 'ineligible';
  // Without a care level, nothing is ruled out yet.
  const isRuledOut = !isObtainable && careLevel !== null;
  const levelText =
    (careLevel ?? 0) < benefit.careLevelMin
      ? t('benefits.ineligible.belowLevel', { level: benefit.careLevelMin })
      : t('benefits.ineligible.aboveLevel', { level: benefit.careLevelMax });
  const reasonText =
    entitlement?.eligibility === 'ineligible' ? getReasonText(benefit, entitlement.reason) : levelText;

  return (
    <Screen title={localize(benefit.name)} isRefreshable>
      {isRuledOut ? (
        <IneligibilityCard benefit={benefit} reasonText={reasonText} />
      ) : (
        <BenefitHero benefit={benefit} amountCents={entitlement?.amountCents ?? null} careLevel={careLevel} />
      )}
      {isObtainable && entitlement.amountCents !== null && <InsuranceNote profile={profile} />}
      {!isObtainable && !isRuledOut && <Notice tint="neutral" text={reasonText} />}
      {entitlement?.eligibility === 'unknown' && profile && (
        <MissingFactNotice profile={profile} benefit={benefit} fact={entitlement.missingFact} />
      )}
      <BenefitExplanation benefit={benefit} hasSteps={!isRuledOut} />
      <BenefitReferences
        benefit={benefit}
        entitlements={isObtainable ? entitlements : []}
        profile={profile}
        onOpen={onOpen}
      />
    </Screen>
  );
}
