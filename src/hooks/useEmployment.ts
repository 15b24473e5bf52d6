import type { EmploymentEntrySummary, PageEmploymentEntrySummary } from '@/services/generated/api';

import { usePagedQuery, type PagedQuery } from './useApiQuery';

/** Newest first. For managers only. */
export function useEmploymentHistory(employeeId: string): PagedQuery<PageEmploymentEntrySummary> {
  return usePagedQuery({
    queryKey: ['employmentHistory', employeeId],
    collections: ['employees', 'departments', 'titles'],
    fetchPage: (api, cursor) =>
      api.GET('/employment-entries', { params: { query: { employeeId, cursor } } }),
  });
}

/** Soonest first. */
export function useUpcomingEntries(employeeId: string): EmploymentEntrySummary[] {
  const newestEntries = useEmploymentHistory(employeeId).data?.pages[0]?.items ?? [];
  return newestEntries.filter((entry) => entry.isUpcoming).reverse();
}
