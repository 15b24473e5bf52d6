import type { UseQueryResult } from '@tanstack/react-query';

import type {
  Holiday,
  LeaveBalance,
  LeavePreview,
  operations,
  PageLeaveAdjustmentSummary,
} from '@/services/generated/api';

import { useApiQuery, usePagedQuery, type PagedQuery, type PreloadOptions } from './useApiQuery';
import { useAccount } from './useServices';

export type LeavePreviewQuery = operations['preview_leave']['parameters']['query'];

export function useLeaveBalance(
  employeeId: string,
  year: number,
  options?: PreloadOptions,
): UseQueryResult<LeaveBalance> {
  return useApiQuery({
    ...options,
    queryKey: ['leaveBalance', employeeId, year],
    collections: ['leave_balances', 'requests', 'employees'],
    isPersisted: useAccount().employeeId === employeeId,
    fetchData: (api) => api.GET('/leave-balance', { params: { query: { employeeId, year } } }),
  });
}

export function useLeaveAdjustments(
  employeeId: string,
  year: number,
): PagedQuery<PageLeaveAdjustmentSummary> {
  return usePagedQuery({
    queryKey: ['leaveAdjustments', employeeId, year],
    collections: ['leave_balances'],
    fetchPage: (api, cursor) =>
      api.GET('/leave-adjustments', { params: { query: { employeeId, year, cursor } } }),
  });
}

export function useLeavePreview(query: LeavePreviewQuery): UseQueryResult<LeavePreview> {
  return useApiQuery({
    queryKey: ['leavePreview', query],
    // Not 'requests': the form's own request would show as an overlap while the form closes.
    collections: ['leave_balances', 'holidays'],
    keepsPreviousData: true,
    fetchData: (api) => api.GET('/leave-preview', { params: { query } }),
  });
}

export function useHolidays(year: number): UseQueryResult<Holiday[]> {
  return useApiQuery({
    queryKey: ['holidays', year],
    collections: ['holidays', 'company'],
    isPersisted: true,
    fetchData: (api) => api.GET('/holidays', { params: { query: { year } } }),
  });
}
