import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useFormat } from '@/hooks/useFormat';
import type { Benefit } from '@/lib/benefits/types';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';
import { type Funding, type FundingSource, getBudgetPeriod } from '@/lib/providers/funding';
import type { OwnShare } from '@/lib/providers/ownShare';

const MONTHS_PER_QUARTER = 3;

interface OwnShareNote {
  icon: IconName;
  text: string;
}

/** Returns a function that says why the profile has no claim to a benefit. */
export function useNoClaimText(profile: Profile): (benefit: Benefit) => string {
  const { t } = useTranslation();
  return ({ careLevelMin: level }) =>
    (getCareLevelNumber(profile.careLevel) ?? 0) < level
      ? t('providers.ownShare.needsCareLevel', { level })
      : t('providers.ownShare.noClaim');
}

/** Returns a function that lists where an estimate's figures come from, and the ways to lower them. */
export function useOwnShareNotes(profile: Profile, funding: Funding): (estimate: OwnShare) => OwnShareNote[] {
  const { t } = useTranslation();
  const { formatEuro, localize } = useFormat();
  const getNoClaimText = useNoClaimText(profile);

  function describeSource(source: FundingSource): string {
    const benefit = localize(source.benefit.name);
    const period = getBudgetPeriod(source);
    if (!period) return t('providers.ownShare.onApproval', { benefit });
    return t('providers.ownShare.source', {
      benefit,
      amount: formatEuro(source.availableCents ?? 0),
      period: t(`providers.ownShare.periods.${period}`),
    });
  }

  function describeRelief({ availableCents }: FundingSource, hasMainSource: boolean): string {
    if (!availableCents) return t('providers.ownShare.reliefUsed');
    const amount = formatEuro(availableCents);
    return [
      t(`providers.ownShare.${hasMainSource ? 'reliefLowersShare' : 'reliefReimburses'}`),
      t(`providers.ownShare.${funding.balances ? 'reliefRemaining' : 'reliefCeiling'}`, { amount }),
    ].join(' ');
  }

  function listTips({ ownShareCents, mainSource, relief, conversion }: OwnShare): (string | false)[] {
    // The conversion lowers the Pflegegeld, so it is no tip while the relief amount lasts.
    const isReliefSufficient = (relief?.availableCents ?? 0) >= ownShareCents * MONTHS_PER_QUARTER;
    return [
      !!relief && describeRelief(relief, Boolean(mainSource)),
      !!conversion?.availableCents &&
        !isReliefSufficient &&
        t('providers.ownShare.conversion', { amount: formatEuro(conversion.availableCents) }),
    ];
  }

  return (estimate) => {
    const { mainSource, missingBenefit, copaymentCents, excessCents, allowanceLossCents } = estimate;
    if (estimate.totalCents === 0) return [];
    const hasBudget = Boolean(estimate.conversion ?? (mainSource && getBudgetPeriod(mainSource)));
    const warnings = [
      excessCents > 0 && t('providers.ownShare.excess', { amount: formatEuro(excessCents) }),
      allowanceLossCents > 0 &&
        t('providers.ownShare.allowanceLoss', {
          amount: formatEuro(Math.round(allowanceLossCents / 100) * 100),
        }),
    ];
    const explanations = [
      mainSource && describeSource(mainSource),
      copaymentCents > 0 && t('providers.ownShare.copayment', { amount: formatEuro(copaymentCents) }),
      mainSource?.benefit.period === 'year' && t('providers.ownShare.yearlyBudget'),
      mainSource && funding.facts.hasBeihilfe && t('providers.ownShare.beihilfe'),
      mainSource && profile.insuranceType === 'private' && t('providers.ownShare.privateInsurance'),
      missingBenefit && getNoClaimText(missingBenefit),
      hasBudget && !funding.balances && t('providers.ownShare.withoutExpenses'),
    ];
    return [
      ...createNotes('alert-outline', warnings),
      ...createNotes('lightbulb-on-outline', estimate.ownShareCents > 0 ? listTips(estimate) : []),
      ...createNotes('information-outline', [explanations.filter(Boolean).join(' ')]),
    ];
  };
}

function createNotes(icon: IconName, texts: readonly (string | false)[]): OwnShareNote[] {
  return texts.flatMap((text) => (text ? [{ icon, text }] : []));
}
