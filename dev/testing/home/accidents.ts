import type { AccidentsHome } from '@/services/generated/api';

export const emptyAccidentsHome: AccidentsHome = {};
