import type { RequestsHome } from '@/services/generated/api';

export const emptyRequestsHome: RequestsHome = {};
