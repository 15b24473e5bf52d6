import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData, type Api } from '@/services/api';
import type { QueryMeta } from '@/services/queryCache';

import { useServices } from './useServices';

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export interface PreloadOptions {
  /** Fetches only while the cache has no result, and never refetches. */
  isPreload?: boolean;
}

interface SharedOptions extends QueryMeta, PreloadOptions {
  queryKey: QueryKey;
  isEnabled?: boolean;
  /** Shows the previous key's result while the new one loads, as when typing a search. */
  keepsPreviousData?: boolean;
  /** How long a result serves newly mounted components without a refetch. */
  staleTimeMs?: number;
}

function buildSharedOptions({
  queryKey,
  collections,
  isPersisted,
  isEnabled = true,
  isPreload = false,
  staleTimeMs = 0,
}: SharedOptions): {
  queryKey: QueryKey;
  meta: QueryMeta;
  enabled(query: { state: { data: unknown } }): boolean;
  staleTime: number;
  gcTime?: number;
} {
  return {
    queryKey,
    meta: { collections, isPersisted },
    enabled: ({ state }) => isEnabled && (!isPreload || state.data === undefined),
    staleTime: staleTimeMs,
    ...(isPersisted && { gcTime: Infinity }),
  };
}

export function useApiQuery<Data>(
  options: SharedOptions & { fetchData(api: Api): Promise<{ data?: Data }> },
): UseQueryResult<Data> {
  const { api } = useServices();
  return useQuery<Data>({
    ...buildSharedOptions(options),
    queryFn: () => readData(options.fetchData(api)),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function usePagedQuery<Page extends { nextCursor: string | null }>(
  options: SharedOptions & {
    fetchPage(api: Api, cursor: string | undefined): Promise<{ data?: Page }>;
  },
): PagedQuery<Page> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...buildSharedOptions(options),
    queryFn: ({ pageParam }) => readData(options.fetchPage(api, pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
