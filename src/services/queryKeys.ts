/** Keys of the queries that an outbox operation updates. Every other key stays in its hook. */
import type { QueryKey } from '@tanstack/react-query';

export const HOME_KEY: QueryKey = ['home'];

export function getShiftKey(shiftId: string): QueryKey {
  return ['shift', shiftId];
}

export function getTaskKey(taskId: string): QueryKey {
  return ['task', taskId];
}

export function getInspectionKey(inspectionId: string): QueryKey {
  return ['inspection', inspectionId];
}
