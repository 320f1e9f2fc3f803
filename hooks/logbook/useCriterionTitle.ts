import { useInstrument } from '@/hooks/assessment/useInstrument';
import { useFormat } from '@/hooks/useFormat';

/** Returns a function from a criterion's number to its everyday activity, or to the number if that is unknown. */
export function useCriterionTitle(): (criterionNumber: string) => string {
  const { localize } = useFormat();
  const modules = useInstrument().data?.modules ?? [];
  return (criterionNumber) => {
    const criterion = modules
      .flatMap(({ criteria }) => criteria)
      .find(({ number }) => number === criterionNumber);
    return criterion ? localize(criterion.title) : criterionNumber;
  };
}
