import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { fillPlaceholders } from '@/lib/benefits/placeholders';
import type { BenefitRules } from '@/lib/benefits/types';

import { useBenefitRules } from './useBenefitRules';

const NO_RULES: BenefitRules = { benefits: [], parameters: [] };

/** Returns a function that puts today's amounts and legal figures into content text. */
export function usePlaceholderFiller(): (text: string) => string {
  const { t } = useTranslation();
  const { formatEuro } = useFormat();
  const { data: rules, error } = useBenefitRules();
  const today = useToday();
  const isLoading = rules === undefined && !error;
  return useCallback(
    (text) =>
      fillPlaceholders(text, rules ?? NO_RULES, today, {
        formatCents: formatEuro,
        formatRange: (lowest, highest) => t('benefits.amount.range', { lowest, highest }),
        missingText: isLoading ? '…' : t('benefits.amount.missing'),
      }),
    [rules, today, isLoading, formatEuro, t],
  );
}
