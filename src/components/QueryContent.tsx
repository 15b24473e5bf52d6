import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from './QueryFallback';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** Defaults to a `ListSkeleton`. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Cached data stays on screen when a refetch fails. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return <QueryFallback query={query} skeleton={skeleton} />;
}
