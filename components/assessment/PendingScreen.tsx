import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

/** The skeleton or the error of a `query` without data, for a screen whose frame depends on that data. */
export function PendingScreen({ title, query }: { title: string; query: QueryState<unknown> }) {
  return (
    <Screen title={title}>
      <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[160]} rowCount={4} />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
