import type { RequestsHome } from '@/services/generated/api';

export const emptyRequestsHome: RequestsHome = {
  balance: { employeeId: '', year: 2027, earned: 0, used: 0, pending: 0, remaining: 0 },
  awaitingCount: 0,
  holdsStep: false,
};
