/** The sign-in screens, used as a person uses them. */
import { expect, type Page } from '@playwright/test';

import { readCode } from './support';

export async function requestCode(
  page: Page,
  email: string,
  role: 'Manager' | 'Employee',
): Promise<void> {
  await page.getByRole('radio', { name: role }).click();
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function enterMailedCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Six-digit code').pressSequentially(await readCode(email));
}
