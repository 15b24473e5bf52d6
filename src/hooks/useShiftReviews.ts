import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type {
  PageFlaggedShift,
  ShiftApproval,
  ShiftCorrectionCreate,
  ShiftCorrectionDecline,
  ShiftReview,
} from '@/services/generated/api';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';
import { useOnlineMutation } from './useOnlineMutation';

type ReviewMutation<Input> = UseMutationResult<unknown, Error, Input>;

export function useFlaggedShifts(): PagedQuery<PageFlaggedShift> {
  return usePagedQuery({
    queryKey: ['flaggedShifts'],
    collections: ['shifts', 'employees', 'points'],
    fetchPage: (api, cursor) => api.GET('/shift-reviews', { params: { query: { cursor } } }),
  });
}

export function useShiftReview(id: string): UseQueryResult<ShiftReview> {
  return useApiQuery({
    queryKey: ['shiftReview', id],
    collections: ['shifts'],
    fetchData: (api) => api.GET('/shifts/{id}/review', { params: { path: { id } } }),
  });
}

export function useApproveShift(id: string): ReviewMutation<ShiftApproval> {
  return useOnlineMutation({
    collections: ['shifts'],
    send: (api, body) => api.POST('/shifts/{id}/approve', { params: { path: { id } }, body }),
  });
}

export function useCorrectShift(id: string): ReviewMutation<ShiftCorrectionCreate> {
  return useOnlineMutation({
    collections: ['shifts'],
    send: (api, body) => api.POST('/shifts/{id}/corrections', { params: { path: { id } }, body }),
  });
}

export function useDeclineCorrection(id: string): ReviewMutation<ShiftCorrectionDecline> {
  return useOnlineMutation({
    collections: ['shifts'],
    send: (api, body) =>
      api.POST('/shifts/{id}/decline-correction', { params: { path: { id } }, body }),
  });
}

export function useSendLateReport(id: string): ReviewMutation<void> {
  return useOnlineMutation({
    collections: ['shifts'],
    send: (api) => api.POST('/shifts/{id}/late-report', { params: { path: { id } } }),
  });
}
