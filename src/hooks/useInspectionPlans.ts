import type { UseQueryResult } from '@tanstack/react-query';

import type { InspectionPlanDetail, InspectionPlanPage } from '@/services/generated/api';
import { syncInspection } from '@/services/operations/inspections';
import { pickNewerData, replaceQueryData } from '@/utils/cachedQuery';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';
import { useHome } from './useHome';
import { useUnsentEntries } from './useOutbox';
import { useVersionedPrefetch } from './useVersionedPrefetch';

/** The largest page that the server allows. The first page is what works offline. */
const PAGE_SIZE = 200;
const NO_PLANS: InspectionPlanPage = { items: [], nextCursor: null, version: 0 };

function usePlanPages({ isEnabled }: { isEnabled: boolean }): PagedQuery<InspectionPlanPage> {
  return usePagedQuery({
    queryKey: ['inspectionPlans'],
    collections: ['inspection_plans'],
    isPersisted: true,
    isEnabled,
    fetchPage: (api, cursor) =>
      api.GET('/inspection-plans', { params: { query: { cursor, limit: PAGE_SIZE } } }),
  });
}

export function useInspectionPlans(): PagedQuery<InspectionPlanPage> {
  const query = usePlanPages({ isEnabled: true });
  const hasNoPlans = useHome().data?.tasks.inspectionPlansVersion === NO_PLANS.version;
  const emptyData = hasNoPlans ? { pages: [NO_PLANS], pageParams: [null] } : undefined;
  return replaceQueryData(query, query.data ?? emptyData);
}

export function useInspectionPlanPrefetch(): void {
  const { data, refetch } = usePlanPages({ isEnabled: false });
  useVersionedPrefetch({
    storedVersion: data?.pages[0]?.version,
    getLatestVersion: (home) => home.tasks.inspectionPlansVersion,
    refetch,
  });
}

export function useInspectionPlan(planId: string): UseQueryResult<InspectionPlanDetail> {
  const list = usePlanPages({ isEnabled: false });
  const query = useApiQuery({
    queryKey: ['inspectionPlan', planId],
    collections: ['inspection_plans'],
    fetchData: (api) => api.GET('/inspection-plans/{id}', { params: { path: { id: planId } } }),
  });
  const plan = pickNewerData(query, {
    data: list.data?.pages.flatMap((page) => page.items).find(({ id }) => id === planId),
    dataUpdatedAt: list.dataUpdatedAt,
  });
  return replaceQueryData(query, plan);
}

/** The plan as it will be once the outbox is sent. A refused inspection has no effect. */
export function usePlanWithQueuedRuns(plan: InspectionPlanDetail): InspectionPlanDetail {
  const lastRun = useUnsentEntries(syncInspection)
    .filter(({ state, payload }) => state !== 'failed' && payload.planId === plan.id)
    .at(-1)?.payload;
  return lastRun ? { ...plan, isInspected: true, lastInspectedAt: lastRun.completedAt } : plan;
}
