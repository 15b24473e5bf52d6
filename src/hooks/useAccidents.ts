import type { UseQueryResult } from '@tanstack/react-query';

import type { AccidentDetail, PageAccidentSummary } from '@/services/generated/api';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';

/** Without `isClosed`, every status. */
export function useAccidents(isClosed?: boolean): PagedQuery<PageAccidentSummary> {
  return usePagedQuery({
    queryKey: ['accidents', { isClosed }],
    collections: ['accidents', 'employees'],
    fetchPage: (api, cursor) => api.GET('/accidents', { params: { query: { isClosed, cursor } } }),
  });
}

export function useAccident(id: string): UseQueryResult<AccidentDetail> {
  return useApiQuery({
    queryKey: ['accident', id],
    collections: ['accidents', 'employees'],
    fetchData: (api) => api.GET('/accidents/{id}', { params: { path: { id } } }),
  });
}
