import type { TaskDetail } from '@/services/generated/api';
import type { TaskStatusChange } from '@/services/operations/tasks';
import type { OutboxEntry } from '@/services/outbox/types';

import { getDatePart } from './dates';

export type TaskPhase = 'overdue' | 'today' | 'later' | 'done';

export function getTaskPhase(task: TaskDetail, now: string): TaskPhase {
  if (task.status === 'done') return 'done';
  if (Date.parse(task.dueAt) < Date.parse(now)) return 'overdue';
  return getDatePart(task.dueAt) === getDatePart(now) ? 'today' : 'later';
}

/** The task as it will be once the outbox is sent. A refused change has no effect. */
export function applyQueuedStatus(
  task: TaskDetail,
  entries: readonly OutboxEntry<TaskStatusChange>[],
): TaskDetail {
  const change = entries
    .filter(({ state, payload }) => state !== 'failed' && payload.id === task.id)
    .at(-1)?.payload;
  if (!change) return task;
  return { ...task, status: change.completedAt ? 'done' : 'open', completedAt: change.completedAt };
}
