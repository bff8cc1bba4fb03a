import type { ReactNode } from 'react';

import { ErrorState } from './error-screen';
import { SkeletonRows } from './skeleton';

interface QueryViewProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; isError: boolean; refetch: () => unknown };
  skeleton?: 'list' | 'message';
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error with a retry button, or its data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (query.data === undefined) {
    return <SkeletonRows variant={skeleton} />;
  }
  return children(query.data);
}
