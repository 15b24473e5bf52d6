import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, usePagedQuery, type PagedQuery } from '@/hooks/useApiQuery';
import type {
  Collection,
  operations,
  PageTimesheetSummary,
  Timesheet,
} from '@/services/generated/api';

type TimesheetFilters = operations['list_timesheets']['parameters']['query'];

const COLLECTIONS: Collection[] = ['shifts', 'requests', 'employees', 'departments'];

export function useTimesheets(filters: TimesheetFilters): PagedQuery<PageTimesheetSummary> {
  return usePagedQuery({
    queryKey: ['timesheets', filters],
    collections: COLLECTIONS,
    fetchPage: (api, cursor) =>
      api.GET('/timesheets', { params: { query: { ...filters, cursor } } }),
  });
}

export function useTimesheet(employeeId: string, month: string): UseQueryResult<Timesheet> {
  return useApiQuery({
    queryKey: ['timesheet', employeeId, month],
    collections: [...COLLECTIONS, 'holidays', 'points'],
    fetchData: (api) =>
      api.GET('/timesheets/{id}', { params: { path: { id: employeeId }, query: { month } } }),
  });
}
