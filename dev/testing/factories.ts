import { randomUUID } from 'node:crypto';

import type { Account, Home, ManagerOverview } from '@/services/generated/api';

import { emptyAccidentsHome } from './home/accidents';
import { emptyAnnouncementsHome } from './home/announcements';
import { emptyPatrolsHome } from './home/patrols';
import { emptyRequestsHome } from './home/requests';
import { emptyShiftReviewsHome } from './home/shiftReviews';
import { emptyTasksHome } from './home/tasks';

/** Tests run at this instant: a Monday morning in Berlin. */
export const NOW = '2027-03-01T09:00:00+01:00';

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
    accidents: emptyAccidentsHome,
    shiftReviews: emptyShiftReviewsHome,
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
    announcements: emptyAnnouncementsHome,
    patrols: emptyPatrolsHome,
    requests: emptyRequestsHome,
    tasks: emptyTasksHome,
    manager: account.role === 'manager' ? buildManagerOverview() : null,
    ...overrides,
  };
}
