import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { IneligibilityReason } from '@/lib/benefits/entitlements';
import type { Benefit } from '@/lib/benefits/types';

interface BenefitTexts {
  /** "347 €" for a flat payment, "bis 796 €" for a ceiling on costs. */
  getAmountText: (benefit: Benefit, amountCents: number) => string;
  getPeriodText: (benefit: Benefit) => string;
  getReasonText: (benefit: Benefit, reason: IneligibilityReason) => string;
}

export function useBenefitTexts(): BenefitTexts {
  const { t } = useTranslation();
  const { formatEuro, formatDate } = useFormat();
  return {
    getAmountText(benefit, amountCents) {
      const amount = formatEuro(amountCents);
      return benefit.paymentMode === 'paid_out' ? amount : t('benefits.amount.upTo', { amount });
    },

    getPeriodText: ({ period }) => (period ? t(`benefits.periods.${period}`) : ''),

    getReasonText({ livingSituation, ageLimit, careLevelHeldOn }, reason) {
      if (reason === 'livingSituation') return t(`benefits.ineligible.${livingSituation ?? 'home'}`);
      if (reason === 'ageLimit') return t('benefits.ineligible.ageLimit', { age: ageLimit });
      return t('benefits.ineligible.careLevelStartDate', {
        date: careLevelHeldOn && formatDate(careLevelHeldOn),
      });
    },
  };
}
