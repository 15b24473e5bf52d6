import type { PatrolsHome } from '@/services/generated/api';

export const emptyPatrolsHome: PatrolsHome = {
  routesVersion: 0,
  scheduledPatrols: [],
  missedCount: 0,
  incompleteCount: 0,
};
