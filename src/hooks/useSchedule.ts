import type { UseQueryResult } from '@tanstack/react-query';

import type {
  operations,
  PageScheduleAbsence,
  PageShiftSummary,
  ScheduleWeek,
  ShiftSeriesRest,
} from '@/services/generated/api';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';

type WeekQuery = operations['get_schedule_week']['parameters']['query'];
type ShiftQuery = operations['list_schedule_shifts']['parameters']['query'];
type AbsenceQuery = operations['list_schedule_absences']['parameters']['query'];

export function useScheduleWeek(query: WeekQuery): UseQueryResult<ScheduleWeek> {
  return useApiQuery({
    queryKey: ['scheduleWeek', query],
    collections: ['shifts', 'requests', 'employees'],
    fetchData: (api) => api.GET('/schedule/week', { params: { query } }),
  });
}

export function useScheduleShifts(query: ShiftQuery): PagedQuery<PageShiftSummary> {
  return usePagedQuery({
    queryKey: ['scheduleShifts', query],
    collections: ['shifts', 'employees', 'points'],
    fetchPage: (api, cursor) =>
      api.GET('/schedule/shifts', { params: { query: { ...query, cursor } } }),
  });
}

export function useScheduleAbsences(query: AbsenceQuery): PagedQuery<PageScheduleAbsence> {
  return usePagedQuery({
    queryKey: ['scheduleAbsences', query],
    collections: ['requests', 'employees'],
    fetchPage: (api, cursor) =>
      api.GET('/schedule/absences', { params: { query: { ...query, cursor } } }),
  });
}

export function useSeriesRest(shiftId: string): UseQueryResult<ShiftSeriesRest> {
  return useApiQuery({
    queryKey: ['seriesRest', shiftId],
    collections: ['shifts'],
    fetchData: (api) => api.GET('/shifts/{id}/series', { params: { path: { id: shiftId } } }),
  });
}
