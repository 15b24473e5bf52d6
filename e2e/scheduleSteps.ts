import { randomUUID } from 'node:crypto';

import type { PointDetail, ShiftBatchResult } from '@/services/generated/api';

import { getData } from './support';
import type { Company } from './support/company';
import type { User } from './support/users';

/** A date in a month that starts on a Monday and is always in the future. */
export function getMarchDate(dayOfMonth: number): string {
  return `2094-03-${String(dayOfMonth).padStart(2, '0')}`;
}

/** A daily shift for each of `employees`, from 09:00 to 17:00. */
export function createSeries(
  company: Company,
  options: { employees: User[]; point: PointDetail; firstDate: string; lastDate: string },
): Promise<ShiftBatchResult> {
  const { employees, point, ...dates } = options;
  return getData(
    company.manager.api.POST('/shift-batches', {
      body: {
        id: randomUUID(),
        plan: {
          ...dates,
          action: 'repeat',
          employeeIds: employees.map(({ employeeId }) => employeeId),
          departmentId: null,
          pointId: point.id,
          startTime: '09:00',
          endTime: '17:00',
          pattern: { type: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6, 7] },
        },
      },
    }),
  );
}

export async function createApprovedLeave(
  company: Company,
  employee: User,
  dates: { startDate: string; endDate: string },
): Promise<void> {
  const id = randomUUID();
  const payload = { type: 'leave', leaveType: 'unpaid', ...dates } as const;
  await getData(employee.api.POST('/requests', { body: { id, payload } }));
  await getData(
    company.manager.api.POST('/requests/{id}/approve', {
      params: { path: { id } },
      body: { stepIndex: 0 },
    }),
  );
}
