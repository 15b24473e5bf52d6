import type { UseQueryResult } from '@tanstack/react-query';

import type { PagePointDetail, PointDetail } from '@/services/generated/api';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';

export function usePoints(): PagedQuery<PagePointDetail> {
  return usePagedQuery({
    queryKey: ['points'],
    collections: ['points'],
    fetchPage: (api, cursor) => api.GET('/points', { params: { query: { cursor } } }),
  });
}

export function usePoint(pointId: string): UseQueryResult<PointDetail> {
  return useApiQuery({
    queryKey: ['point', pointId],
    collections: ['points'],
    fetchData: (api) => api.GET('/points/{id}', { params: { path: { id: pointId } } }),
  });
}
