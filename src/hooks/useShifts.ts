import type { UseQueryResult } from '@tanstack/react-query';

import type {
  operations,
  PageShiftSummary,
  PunchCreate,
  ShiftDetail,
} from '@/services/generated/api';
import { createPunch } from '@/services/operations/punches';
import { getShiftKey } from '@/services/queryKeys';
import { addDaysToDate, getToday } from '@/utils/dates';
import { applyQueuedPunches } from '@/utils/shiftState';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';
import { useHome } from './useHome';
import { useUnsentEntries } from './useOutbox';
import { useAccount } from './useServices';

export type ShiftFilters = NonNullable<operations['list_shifts']['parameters']['query']>;
export type ShiftPeriod = 'upcoming' | 'past';

export function useShifts(filters: ShiftFilters): PagedQuery<PageShiftSummary> {
  return usePagedQuery({
    queryKey: ['shifts', filters],
    collections: ['shifts', 'employees', 'points'],
    fetchPage: (api, cursor) => api.GET('/shifts', { params: { query: { ...filters, cursor } } }),
  });
}

export function useOwnShifts(period: ShiftPeriod): PagedQuery<PageShiftSummary> {
  const { employeeId } = useAccount();
  return usePagedQuery({
    // The key holds no date, so yesterday's result still opens offline.
    queryKey: ['ownShifts', period],
    collections: ['shifts', 'points'],
    isPersisted: period === 'upcoming',
    fetchPage(api, cursor) {
      const range =
        period === 'upcoming'
          ? { fromDate: getToday() }
          : { toDate: addDaysToDate(getToday(), -1), newestFirst: true };
      return api.GET('/shifts', { params: { query: { ...range, employeeId, cursor } } });
    },
  });
}

export function useShift(shiftId: string): UseQueryResult<ShiftDetail> {
  return useApiQuery({
    queryKey: getShiftKey(shiftId),
    collections: ['shifts', 'points'],
    fetchData: (api) => api.GET('/shifts/{id}', { params: { path: { id: shiftId } } }),
  });
}

export function useQueuedPunches(): PunchCreate[] {
  return useUnsentEntries(createPunch)
    .filter((entry) => entry.state !== 'failed')
    .map((entry) => entry.payload);
}

/** The user's current and next shifts from Home, with the punches that wait on this phone. */
export function useHomeShifts(): ShiftDetail[] {
  const queuedPunches = useQueuedPunches();
  const shifts = useHome().data?.shifts ?? [];
  return shifts.map((shift) => applyQueuedPunches(shift, queuedPunches));
}

/** Prefers Home's copy of the shift, which opens offline and includes queued punches. */
export function useLatestShift(shiftId: string): {
  shift: ShiftDetail | undefined;
  query: UseQueryResult<ShiftDetail>;
} {
  const query = useShift(shiftId);
  return { query, shift: useHomeShifts().find(({ id }) => id === shiftId) ?? query.data };
}
