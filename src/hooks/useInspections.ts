import type { UseQueryResult } from '@tanstack/react-query';

import type { InspectionDetail, PageInspectionSummary } from '@/services/generated/api';
import { getInspectionKey } from '@/services/queryKeys';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';

interface InspectionFilters {
  planId?: string;
  failuresFirst?: boolean;
  limit?: number;
}

export function useInspections(filters: InspectionFilters): PagedQuery<PageInspectionSummary> {
  return usePagedQuery({
    queryKey: ['inspections', filters],
    collections: ['inspections'],
    fetchPage: (api, cursor) =>
      api.GET('/inspections', { params: { query: { ...filters, cursor } } }),
  });
}

export function useInspection(
  inspectionId: string,
  { isEnabled }: { isEnabled: boolean },
): UseQueryResult<InspectionDetail> {
  return useApiQuery({
    queryKey: getInspectionKey(inspectionId),
    collections: ['inspections', 'tasks'],
    isEnabled,
    fetchData: (api) => api.GET('/inspections/{id}', { params: { path: { id: inspectionId } } }),
  });
}
