import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readData, type Api } from '@/services/api';
import type { Colleague, PageColleague } from '@/services/generated/api';
import { replaceQueryData } from '@/utils/cachedQuery';
import { foldText } from '@/utils/foldText';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';
import { useHome } from './useHome';
import { useIsOnline } from './useIsOnline';

/** The largest page that the server allows. */
const PAGE_SIZE = 200;
const MAX_STORED_COUNT = 1000;
const MAX_STORED_AGE_MS = 24 * 60 * 60_000;

async function fetchStoredColleagues(api: Api): Promise<{ data: Colleague[] }> {
  const colleagues: Colleague[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: PAGE_SIZE };
    const page = await readData(api.GET('/colleagues', { params: { query } }));
    colleagues.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && colleagues.length < MAX_STORED_COUNT);
  return { data: colleagues };
}

function useStoredColleagues(): UseQueryResult<Colleague[]> {
  return useApiQuery({
    queryKey: ['storedColleagues'],
    collections: [],
    isPersisted: true,
    isEnabled: false,
    fetchData: fetchStoredColleagues,
  });
}

/** Keeps the names on the phone, so that a form can name a colleague offline. */
export function useColleaguePrefetch(): void {
  const { dataUpdatedAt: homeUpdatedAt } = useHome();
  const { dataUpdatedAt, refetch } = useStoredColleagues();
  const isOutdated = homeUpdatedAt - dataUpdatedAt > MAX_STORED_AGE_MS;
  // Each refresh of Home repeats a prefetch that failed.
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, homeUpdatedAt, refetch]);
}

/** The names and titles of active staff. Without the server, it searches the stored names. */
export function useColleagues(search = ''): PagedQuery<PageColleague> {
  const isOnline = useIsOnline();
  const storedColleagues = useStoredColleagues().data;
  const query = usePagedQuery({
    queryKey: ['colleagues', search],
    collections: ['employees', 'titles'],
    keepsPreviousData: true,
    fetchPage: (api, cursor) => api.GET('/colleagues', { params: { query: { search, cursor } } }),
  });
  if (!storedColleagues || (isOnline && query.data)) return query;

  const foldedSearch = foldText(search);
  const items = storedColleagues.filter(({ fullName }) =>
    foldText(fullName).includes(foldedSearch),
  );
  return replaceQueryData(query, { pages: [{ items, nextCursor: null }], pageParams: [null] });
}
