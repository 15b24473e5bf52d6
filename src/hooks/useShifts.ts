import type { UseQueryResult } from '@tanstack/react-query';

import type { operations, PageShiftSummary, ShiftDetail } from '@/services/generated/api';
import { getShiftKey } from '@/services/queryKeys';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';

export type ShiftFilters = NonNullable<operations['list_shifts']['parameters']['query']>;

export function useShifts(filters: ShiftFilters): PagedQuery<PageShiftSummary> {
  return usePagedQuery({
    queryKey: ['shifts', filters],
    collections: ['shifts', 'employees', 'points'],
    fetchPage: (api, cursor) => api.GET('/shifts', { params: { query: { ...filters, cursor } } }),
  });
}

export function useShift(shiftId: string): UseQueryResult<ShiftDetail> {
  return useApiQuery({
    queryKey: getShiftKey(shiftId),
    collections: ['shifts', 'points'],
    fetchData: (api) => api.GET('/shifts/{id}', { params: { path: { id: shiftId } } }),
  });
}
