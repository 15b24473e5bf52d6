import { randomUUID } from 'node:crypto';

import type { Account, Home, ManagerOverview, PatrolsHome } from '@/services/generated/api';

/** Tests run at this instant: a Monday morning in Berlin. */
export const NOW = '2027-03-01T09:00:00+01:00';

export const emptyPatrolsHome: PatrolsHome = {
  routesVersion: 0,
  scheduledPatrols: [],
  missedCount: 0,
  incompleteCount: 0,
};

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    employeeId: randomUUID(),
    fullName: 'Maya Demir',
    role: 'employee',
    companyId: randomUUID(),
    companyName: 'Northwind Security',
    ...overrides,
  };
}

export function buildManagerOverview(overrides: Partial<ManagerOverview> = {}): ManagerOverview {
  return {
    setup: {
      hasDepartments: true,
      hasTitles: true,
      hasStaff: true,
      hasPoints: true,
      hasShifts: true,
    },
    accidents: { openCount: 0 },
    shiftReviews: { pendingCount: 0 },
    attendance: {
      counts: { total: 0, onShift: 0, notIn: 0, later: 0 },
      notInShifts: [],
      shifts: [],
    },
    ...overrides,
  };
}

export function buildHome(account: Account, overrides: Partial<Home> = {}): Home {
  return {
    account,
    shifts: [],
    unreadNotificationCount: 0,
    announcements: { unread: [] },
    patrols: emptyPatrolsHome,
    requests: {
      balance: { employeeId: '', year: 2027, earned: 0, used: 0, pending: 0, remaining: 0 },
      awaitingCount: 0,
      holdsStep: false,
    },
    tasks: { openTasks: { items: [], nextCursor: null }, inspectionPlansVersion: 0 },
    manager: account.role === 'manager' ? buildManagerOverview() : null,
    ...overrides,
  };
}
