import type { TasksHome } from '@/services/generated/api';

export const emptyTasksHome: TasksHome = {};
