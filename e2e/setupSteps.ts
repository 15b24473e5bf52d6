import type { Page } from '@playwright/test';

import { expect } from './support';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens the picker field named `label`, with or without a value. */
export function openPicker(page: Page, label: string): Promise<void> {
  const field = page.getByRole('button', { name: label, exact: true });
  return field.or(page.getByRole('button', { name: `${label}, ` })).click();
}

export async function pickOption(page: Page, label: string, option: string): Promise<void> {
  await openPicker(page, label);
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** `value` is `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await openPicker(page, label);
  await page.getByLabel(/^Pick a (date|time)$/).fill(value);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
}

export async function fillEmployeeForm(page: Page, fullName: string, email: string): Promise<void> {
  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Annual leave days').fill('14');
}

export async function saveUnit(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(/^(Department|Title) name$/).fill(name);
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toBeHidden();
}

export function openStaffTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Staff' }).click();
}
