import type { Page } from '@playwright/test';

import type { PointCreate, PointDetail, ShiftDetail } from '@/services/generated/api';

import { pressButton } from './setupSteps';
import {
  controlDevice,
  createEmployee,
  createPoint,
  createShift,
  expect,
  getData,
} from './support';
import type { Company } from './support/company';
import type { User } from './support/users';

export interface PlannedShift {
  employee: User;
  point: PointDetail;
  shift: ShiftDetail;
}

interface PlanOptions {
  fullName?: string;
  pointName?: string;
  methods?: PointCreate['methods'];
  startsInMinutes?: number;
  durationMinutes?: number;
}

/** A new employee with one shift at a new point. */
export async function planShift(
  company: Company,
  {
    fullName = 'Maya Demir',
    pointName = 'North Gate',
    methods = ['qr'],
    ...times
  }: PlanOptions = {},
): Promise<PlannedShift> {
  const employee = await createEmployee(company, { fullName });
  const point = await createPoint(company, { name: pointName, methods });
  return { employee, point, shift: await createShift(company, { employee, point, ...times }) };
}

export function fetchShift({ employee, shift }: PlannedShift): Promise<ShiftDetail> {
  return getData(employee.api.GET('/shifts/{id}', { params: { path: { id: shift.id } } }));
}

/** Waits for the sheet's success message, and then for the sheet to close by itself. */
export async function waitForPunch(page: Page, message: string | RegExp): Promise<void> {
  await expect(page.getByRole('dialog').getByText(message)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** For a point whose only method is QR. */
export async function scanAfterPress(
  page: Page,
  button: string | RegExp,
  qrCode: string,
): Promise<void> {
  await controlDevice(page, 'presentQrValue', qrCode);
  await pressButton(page, button);
}
