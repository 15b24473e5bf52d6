import type { Page } from '@playwright/test';

import { pressButton } from './setupSteps';

export async function openFlaggedShifts(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Approvals/ }).click();
  await page.getByRole('radio', { name: /^Shifts/ }).click();
}

/** From an employee's Home, for a shift that has a card there. */
export function openShiftCard(page: Page): Promise<void> {
  return pressButton(page, /North Gate/);
}

export async function fillAccidentForm(page: Page): Promise<void> {
  await page.getByLabel('Location').fill('Warehouse B, loading dock');
  await page.getByRole('radio', { name: 'Lost time' }).click();
  await page.getByLabel('What happened').fill('Slipped on ice and sprained an ankle.');
  await page.getByLabel('Witnesses (optional)').fill('Lena Fischer\nOmar Haddad');
}
