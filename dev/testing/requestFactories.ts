import { randomUUID } from 'node:crypto';

import type { RequestDetail } from '@/services/generated/api';

import { NOW } from './factories';

/** Two pending days of annual leave, which the user can decide. */
export function buildLeaveRequest(overrides: Partial<RequestDetail> = {}): RequestDetail {
  const employeeId = randomUUID();
  const leave = {
    type: 'leave',
    leaveType: 'annual',
    startDate: '2027-03-10',
    endDate: '2027-03-11',
    halfDay: null,
    leaveDays: 2,
  } as const;
  return {
    ...leave,
    id: randomUUID(),
    status: 'pending',
    employeeId,
    employeeName: 'Lena Fischer',
    titleName: null,
    departmentName: null,
    createdBy: employeeId,
    createdAt: NOW,
    stepIndex: 0,
    stepCount: 1,
    amount: null,
    currency: null,
    overtimeType: null,
    overtimeMinutes: null,
    payload: { ...leave, note: null },
    steps: [],
    history: [],
    approvers: { count: 1, names: ['Daniel Okafor'] },
    canDecide: true,
    canCancel: true,
    cancelNeedsReason: true,
    cancelKeepsDays: false,
    balances: [],
    coverEmployeeId: null,
    coverName: null,
    coveredShiftCount: 0,
    impact: null,
    ...overrides,
  };
}
