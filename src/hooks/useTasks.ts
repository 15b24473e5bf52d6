import type { UseQueryResult } from '@tanstack/react-query';

import type { PageTaskDetail, TaskDetail, TaskStatus } from '@/services/generated/api';
import { setTaskStatus } from '@/services/operations/tasks';
import { getTaskKey } from '@/services/queryKeys';
import { pickNewerData, replaceQueryData } from '@/utils/cachedQuery';
import { applyQueuedStatus } from '@/utils/taskState';

import { useApiQuery, usePagedQuery, type PagedQuery } from './useApiQuery';
import { useHome } from './useHome';
import { useUnsentEntries } from './useOutbox';
import { useAccount } from './useServices';

export interface TaskFilters {
  assigneeId?: string;
  status?: TaskStatus;
}

/** Returns a function that applies queued status changes, and drops tasks that leave `status`. */
function useTaskSelector(status: TaskStatus | undefined): (tasks: TaskDetail[]) => TaskDetail[] {
  const entries = useUnsentEntries(setTaskStatus);
  return (tasks) =>
    tasks
      .map((task) => applyQueuedStatus(task, entries))
      .filter((task) => status === undefined || task.status === status);
}

/** The signed-in person's open tasks by due date, as Home carries them. */
export function useHomeTasks(): TaskDetail[] {
  const selectTasks = useTaskSelector('open');
  return selectTasks(useHome().data?.tasks.openTasks.items ?? []);
}

/** One's own open tasks start from Home's copy, so they show offline without an earlier visit. */
export function useTasks(filters: TaskFilters): PagedQuery<PageTaskDetail> {
  const home = useHome();
  const { employeeId } = useAccount();
  const selectTasks = useTaskSelector(filters.status);
  const query = usePagedQuery({
    queryKey: ['tasks', filters],
    collections: ['tasks'],
    fetchPage: (api, cursor) => api.GET('/tasks', { params: { query: { ...filters, cursor } } }),
  });

  const isOwnOpenList = filters.assigneeId === employeeId && filters.status === 'open';
  const hasLaterPages = (query.data?.pages.length ?? 0) > 1;
  const homePage = isOwnOpenList && !hasLaterPages ? home.data?.tasks.openTasks : undefined;
  const data = pickNewerData(query, {
    data: homePage && { pages: [homePage], pageParams: [null] },
    dataUpdatedAt: home.dataUpdatedAt,
  });
  return replaceQueryData(
    query,
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: selectTasks(page.items) })),
    },
  );
}

export function useTask(taskId: string): UseQueryResult<TaskDetail> {
  const home = useHome();
  const entries = useUnsentEntries(setTaskStatus);
  const query = useApiQuery({
    queryKey: getTaskKey(taskId),
    collections: ['tasks'],
    fetchData: (api) => api.GET('/tasks/{id}', { params: { path: { id: taskId } } }),
  });
  const task = pickNewerData(query, {
    data: home.data?.tasks.openTasks.items.find(({ id }) => id === taskId),
    dataUpdatedAt: home.dataUpdatedAt,
  });
  return replaceQueryData(query, task && applyQueuedStatus(task, entries));
}
