import { randomUUID } from 'node:crypto';

import type { Account, Home, ManagerOverview } from '@/services/generated/api';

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
    manager: account.role === 'manager' ? buildManagerOverview() : null,
    ...overrides,
  };
}
