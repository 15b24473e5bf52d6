import type { TasksHome } from '@/services/generated/api';

export const emptyTasksHome: TasksHome = {
  openTasks: { items: [], nextCursor: null },
  inspectionPlansVersion: 0,
};
