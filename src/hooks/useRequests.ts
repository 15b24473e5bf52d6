import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type {
  Collection,
  CoverAvailability,
  operations,
  PageRequestSummary,
  RequestApproval,
  RequestCancellation,
  RequestContext,
  RequestDetail,
  RequestRejection,
  RequestType,
} from '@/services/generated/api';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';
import { useHome } from './useHome';
import { useOnlineMutation } from './useOnlineMutation';
import { useAccount } from './useServices';

export type RequestFilters = NonNullable<operations['list_requests']['parameters']['query']>;
type RequestMutation<Body> = UseMutationResult<RequestDetail, Error, Body>;

const DECISION_COLLECTIONS: Collection[] = ['requests', 'shifts', 'employees'];

export function useRequests(filters: RequestFilters): PagedQuery<PageRequestSummary> {
  return usePagedQuery({
    queryKey: ['requests', filters],
    collections: ['requests', 'employees'],
    // A summary has no medical details.
    isPersisted: filters.scope === 'mine' && !filters.type && !filters.status,
    fetchPage: (api, cursor) => api.GET('/requests', { params: { query: { ...filters, cursor } } }),
  });
}

export function useRequest(id: string): UseQueryResult<RequestDetail> {
  return useApiQuery({
    queryKey: ['request', id],
    collections: ['requests', 'leave_balances', 'employees'],
    fetchData: (api) => api.GET('/requests/{id}', { params: { path: { id } } }),
  });
}

export function useRequestContext(
  type: RequestType,
  employeeId: string,
): UseQueryResult<RequestContext> {
  return useApiQuery({
    queryKey: ['requestContext', type, employeeId],
    collections: ['workflows', 'holidays', 'company'],
    isPersisted: useAccount().employeeId === employeeId,
    fetchData: (api) => api.GET('/request-context', { params: { query: { type, employeeId } } }),
  });
}

export function useCoverAvailability(
  id: string,
  employeeId: string,
): UseQueryResult<CoverAvailability> {
  return useApiQuery({
    queryKey: ['coverAvailability', id, employeeId],
    collections: ['employees'],
    fetchData: (api) =>
      api.GET('/requests/{id}/cover', { params: { path: { id }, query: { employeeId } } }),
  });
}

export function useApproveRequest(id: string): RequestMutation<RequestApproval> {
  return useOnlineMutation({
    collections: DECISION_COLLECTIONS,
    send: (api, body) => api.POST('/requests/{id}/approve', { params: { path: { id } }, body }),
  });
}

export function useRejectRequest(id: string): RequestMutation<RequestRejection> {
  return useOnlineMutation({
    collections: ['requests'],
    send: (api, body) => api.POST('/requests/{id}/reject', { params: { path: { id } }, body }),
  });
}

export function useCancelRequest(id: string): RequestMutation<RequestCancellation> {
  return useOnlineMutation({
    collections: DECISION_COLLECTIONS,
    send: (api, body) => api.POST('/requests/{id}/cancel', { params: { path: { id } }, body }),
  });
}

/** The requests that await the user and, for a manager, the flagged shifts. */
export function useApprovalCounts(): { requestCount: number; shiftCount: number } {
  const home = useHome().data;
  return {
    requestCount: home?.requests.awaitingCount ?? 0,
    shiftCount: home?.manager?.shiftReviews.pendingCount ?? 0,
  };
}

export function useToApproveCount(): number {
  const { requestCount, shiftCount } = useApprovalCounts();
  return requestCount + shiftCount;
}
