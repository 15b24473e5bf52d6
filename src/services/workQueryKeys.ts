/** Keys of the task and inspection queries that an outbox operation updates. */
import type { QueryKey } from '@tanstack/react-query';

export function getTaskKey(taskId: string): QueryKey {
  return ['task', taskId];
}

export function getInspectionKey(inspectionId: string): QueryKey {
  return ['inspection', inspectionId];
}
