import type { UseQueryResult } from '@tanstack/react-query';

import { readData, type Api } from '@/services/api';
import type {
  Home,
  operations,
  PagePatrolRunSummary,
  PageScheduledPatrolSummary,
  PatrolRouteCheck,
  PatrolRouteDetail,
  PatrolRunDetail,
  ScheduledPatrolDetail,
  ScheduledPatrolSummary,
} from '@/services/generated/api';
import { syncPatrol } from '@/services/operations/patrols';
import { HOME_KEY } from '@/services/queryKeys';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';
import { useHome } from './useHome';
import { useNow } from './useNow';
import { useUnsentEntries } from './useOutbox';
import { useServices } from './useServices';
import { useVersionedPrefetch } from './useVersionedPrefetch';

const ROUTES_STALE_TIME_MS = 60_000;

export type PatrolRunFilters = NonNullable<operations['list_patrol_runs']['parameters']['query']>;

interface CachedRoutes {
  routes: PatrolRouteCheck[];
  /** Home's `routesVersion` before the fetch, so the routes are at least this new. */
  routesVersion: number;
}

async function fetchAllRoutes(api: Api, cursor?: string): Promise<PatrolRouteCheck[]> {
  const page = await readData(api.GET('/patrol-routes', { params: { query: { cursor } } }));
  return page.nextCursor
    ? [...page.items, ...(await fetchAllRoutes(api, page.nextCursor))]
    : page.items;
}

/** Every route with its tag digests, kept on the phone. */
export function usePatrolRoutes({ isEnabled = true } = {}): UseQueryResult<CachedRoutes> {
  const { queryClient } = useServices();
  return useApiQuery({
    queryKey: ['patrolRoutes'],
    collections: ['patrol_routes'],
    isPersisted: true,
    isEnabled,
    staleTimeMs: ROUTES_STALE_TIME_MS,
    async fetchData(api) {
      const routesVersion = queryClient.getQueryData<Home>(HOME_KEY)?.patrols.routesVersion ?? 0;
      return { data: { routesVersion, routes: await fetchAllRoutes(api) } };
    },
  });
}

export function usePatrolRoutePrefetch(): void {
  const { data, refetch } = usePatrolRoutes({ isEnabled: false });
  useVersionedPrefetch({
    storedVersion: data?.routesVersion,
    getLatestVersion: (home) => home.patrols.routesVersion,
    refetch,
  });
}

/** For managers, with the tag ids. */
export function usePatrolRouteDetail(routeId: string): UseQueryResult<PatrolRouteDetail> {
  return useApiQuery({
    queryKey: ['patrolRoute', routeId],
    collections: ['patrol_routes'],
    fetchData: (api) => api.GET('/patrol-routes/{id}', { params: { path: { id: routeId } } }),
  });
}

export function usePatrolRuns(filters: PatrolRunFilters): PagedQuery<PagePatrolRunSummary> {
  return usePagedQuery({
    queryKey: ['patrolRuns', filters],
    collections: ['patrol_runs', 'patrol_routes', 'employees'],
    fetchPage: (api, cursor) =>
      api.GET('/patrol-runs', { params: { query: { ...filters, cursor } } }),
  });
}

export function usePatrolRun(runId: string): UseQueryResult<PatrolRunDetail> {
  return useApiQuery({
    queryKey: ['patrolRun', runId],
    collections: ['patrol_runs'],
    fetchData: (api) => api.GET('/patrol-runs/{id}', { params: { path: { id: runId } } }),
  });
}

export function useMissedPatrols(): PagedQuery<PageScheduledPatrolSummary> {
  return usePagedQuery({
    queryKey: ['missedPatrols'],
    collections: ['patrol_runs', 'patrol_routes'],
    fetchPage: (api, cursor) =>
      api.GET('/scheduled-patrols', { params: { query: { status: 'missed', cursor } } }),
  });
}

export function useScheduledPatrol(patrolId: string): UseQueryResult<ScheduledPatrolDetail> {
  return useApiQuery({
    queryKey: ['scheduledPatrol', patrolId],
    collections: ['patrol_runs'],
    fetchData: (api) => api.GET('/scheduled-patrols/{id}', { params: { path: { id: patrolId } } }),
  });
}

function isInWindow(instant: string, { startsAt, endsAt }: ScheduledPatrolSummary): boolean {
  return Date.parse(startsAt) <= Date.parse(instant) && Date.parse(instant) < Date.parse(endsAt);
}

/** The open windows from Home, without those of a run that still waits on this phone. */
export function useDuePatrols(): ScheduledPatrolSummary[] {
  const now = useNow();
  const patrols = useHome().data?.patrols.scheduledPatrols ?? [];
  const queuedRuns = useUnsentEntries(syncPatrol).map((entry) => entry.payload);
  return patrols.filter(
    (patrol) =>
      isInWindow(now, patrol) &&
      !queuedRuns.some(
        (run) => run.routeId === patrol.routeId && isInWindow(run.startedAt, patrol),
      ),
  );
}
