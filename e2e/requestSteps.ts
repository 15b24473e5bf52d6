import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { LeaveInput, RequestCreate, RequestSummary } from '@/services/generated/api';

import { pressButton } from './setupSteps';
import { createEmployee, getData, getLocalTime } from './support';
import type { Company } from './support/company';
import type { User } from './support/users';

const MINUTES_PER_DAY = 24 * 60;

/** Every date is a working day for them, so no test depends on the weekday or on a holiday. */
export function createDailyWorker(company: Company, fullName = 'Maya Demir'): Promise<User> {
  return createEmployee(company, {
    fullName,
    workingDays: [1, 2, 3, 4, 5, 6, 7],
    worksOnHolidays: true,
  });
}

export function getDateAhead(company: Company, dayCount: number): string {
  return getLocalTime(company.timeZone, dayCount * MINUTES_PER_DAY).date;
}

export function buildLeave(startDate: string, endDate = startDate): LeaveInput {
  return { type: 'leave', leaveType: 'annual', startDate, endDate };
}

export function createRequest(
  user: User,
  payload: RequestCreate['payload'],
): Promise<RequestSummary> {
  return getData(user.api.POST('/requests', { body: { id: randomUUID(), payload } }));
}

export function getRequest(user: User, { id }: { id: string }) {
  return getData(user.api.GET('/requests/{id}', { params: { path: { id } } }));
}

/** Creates a department, a title and the employee who holds both. */
export async function createHolder(
  company: Company,
  department: string,
  title: string,
  fullName: string,
) {
  const { api } = company.manager;
  const step = { departmentId: randomUUID(), titleId: randomUUID() };
  await getData(api.POST('/departments', { body: { id: step.departmentId, name: department } }));
  await getData(api.POST('/titles', { body: { id: step.titleId, name: title } }));
  return { step, holder: await createEmployee(company, { fullName, ...step }) };
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function openRequestForm(page: Page, type: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'New request' }).first().click();
  await page.getByRole('dialog').getByRole('button', { name: type }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function chooseCover(page: Page, fullName: string): Promise<void> {
  await pressButton(page, /Choose a cover/);
  await page.getByRole('dialog').getByRole('button', { name: fullName }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
