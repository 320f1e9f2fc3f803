import { useInstrument } from '@/hooks/assessment/useInstrument';
import { getLastValidDate, getRuleSet } from '@/lib/assessment/instrument';

/** The year that names the assessment rules of an application: their first year, or their last if the first is open. */
export function useRuleSetYear(appliedOn: string | null): string | undefined {
  const ruleSets = useInstrument().data?.ruleSets;
  if (!ruleSets || !appliedOn) return undefined;
  const { validFrom, validTo } = getRuleSet(ruleSets, appliedOn);
  return (validFrom ?? (validTo && getLastValidDate(validTo)))?.slice(0, 4);
}
