import type { AccidentsHome } from '@/services/generated/api';

export const emptyAccidentsHome: AccidentsHome = { openCount: 0 };
