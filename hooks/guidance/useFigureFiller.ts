import { useTranslation } from 'react-i18next';

import { useInstrument } from '@/hooks/assessment/useInstrument';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { fillFigures } from '@/lib/guidance/figures';

/** Returns a function that fills every placeholder of an article or a glossary term. */
export function useFigureFiller(): (text: string) => string {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormat();
  const today = useToday();
  const fillPlaceholders = usePlaceholderFiller();
  const rules = useBenefitRules();
  const instrument = useInstrument();
  const isLoading = [rules, instrument].some(({ data, error }) => data === undefined && !error);
  const rows = { benefits: [], parameters: [], ...rules.data, ruleSets: instrument.data?.ruleSets ?? [] };

  return (text) =>
    fillFigures(fillPlaceholders(text), rows, today, {
      formatNumber,
      formatDate,
      formatMonths: (count) => t('guidance.months', { count }),
      missingText: isLoading ? '…' : t('benefits.amount.missing'),
    });
}
