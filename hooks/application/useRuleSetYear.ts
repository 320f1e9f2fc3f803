import { useInstrument } from '@/hooks/assessment/useInstrument';
import { getRuleSet } from '@/lib/assessment/instrument';
import { addCalendarDays } from '@/lib/dates/berlin';

/** The year that names the assessment rules of an application: their first year, or their last if the first is open. */
export function useRuleSetYear(appliedOn: string | null): string | undefined {
  const ruleSets = useInstrument().data?.ruleSets;
  if (!ruleSets || !appliedOn) return undefined;
  const { validFrom, validTo } = getRuleSet(ruleSets, appliedOn);
  return (validFrom ?? (validTo && addCalendarDays(validTo, -1)))?.slice(0, 4);
}
