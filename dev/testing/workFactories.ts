import { randomUUID } from 'node:crypto';

import type { InspectionDetail, InspectionPlanDetail, TaskDetail } from '@/services/generated/api';

/** Open, and due at 16:00 on the day of `NOW`. */
export function buildTask(overrides: Partial<TaskDetail> = {}): TaskDetail {
  return {
    id: randomUUID(),
    title: 'Check fire doors',
    description: '',
    assigneeId: randomUUID(),
    assigneeName: 'Maya Demir',
    authorName: 'Daniel Okafor',
    dueAt: '2027-03-01T16:00:00+01:00',
    locationName: null,
    lat: null,
    lng: null,
    status: 'open',
    completedAt: null,
    ...overrides,
  };
}

export function buildInspectionPlan(
  overrides: Partial<InspectionPlanDetail> = {},
): InspectionPlanDetail {
  return {
    id: randomUUID(),
    name: 'Fire safety',
    items: ['Exit signs are lit'],
    assigneeId: null,
    assigneeName: null,
    dueDate: null,
    lastInspectedAt: null,
    isInspected: false,
    ...overrides,
  };
}

/** A quick inspection whose one item failed. */
export function buildInspection(overrides: Partial<InspectionDetail> = {}): InspectionDetail {
  return {
    id: randomUUID(),
    planId: null,
    quick: true,
    title: 'Loading dock',
    employeeId: randomUUID(),
    employeeName: 'Jonas Silva',
    startedAt: '2027-03-01T08:00:00+01:00',
    completedAt: '2027-03-01T08:10:00+01:00',
    itemCount: 1,
    failCount: 1,
    items: [
      {
        id: randomUUID(),
        label: 'Shutter closes fully',
        result: 'fail',
        note: '',
        photoUrl: null,
        taskId: null,
        taskStatus: null,
      },
    ],
    ...overrides,
  };
}
