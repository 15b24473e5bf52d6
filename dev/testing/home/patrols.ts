import type { PatrolsHome } from '@/services/generated/api';

export const emptyPatrolsHome: PatrolsHome = {};
