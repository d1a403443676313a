import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** What to show while a query has no data: skeleton rows, or its error with a way on. */
export function Pending({ query }: { query: { error: unknown; refetch(): unknown } }): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => Promise.allSettled([query.refetch()])} />
  ) : (
    <SkeletonRows />
  );
}
