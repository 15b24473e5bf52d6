import type { UseQueryResult } from '@tanstack/react-query';

import type { EmployeeDetail, operations, PageEmployeeSummary } from '@/services/generated/api';

import { useApiQuery, usePagedQuery, type PagedQuery, type PreloadOptions } from './useApiQuery';
import { useAccount } from './useServices';

export type EmployeeFilters = NonNullable<operations['list_employees']['parameters']['query']>;

/** For managers only. */
export function useEmployees(filters: EmployeeFilters = {}): PagedQuery<PageEmployeeSummary> {
  return usePagedQuery({
    queryKey: ['employees', filters],
    collections: ['employees', 'departments', 'titles'],
    keepsPreviousData: true,
    fetchPage: (api, cursor) =>
      api.GET('/employees', { params: { query: { ...filters, cursor } } }),
  });
}

export function useEmployee(
  employeeId: string,
  options?: PreloadOptions,
): UseQueryResult<EmployeeDetail> {
  return useApiQuery({
    ...options,
    queryKey: ['employee', employeeId],
    collections: ['employees', 'departments', 'titles'],
    isPersisted: useAccount().employeeId === employeeId,
    fetchData: (api) => api.GET('/employees/{id}', { params: { path: { id: employeeId } } }),
  });
}
