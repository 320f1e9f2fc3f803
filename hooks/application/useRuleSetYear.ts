import { useInstrument } from '@/hooks/assessment/useInstrument';
import { getLastValidDate, getRuleSet } from '@/lib/assessment/instrument';

/** The year that names the assessment rules of an application: their first year, or their last if the first is open. */
export function useRuleSetYear(ruleSetDate: string | null): string | undefined {
  const ruleSets = useInstrument().data?.ruleSets;
  if (!ruleSets || !ruleSetDate) return undefined;
  const { validFrom, validTo } = getRuleSet(ruleSets, ruleSetDate);
  return (validFrom ?? (validTo && getLastValidDate(validTo)))?.slice(0, 4);
}
