import type { Page } from '@playwright/test';

import { openStaffTab, pressButton } from './setupSteps';
import { presentFile } from './support';

export const HEADER = 'Name;E-mail;Department;Title;Hire date;Annual leave days';

export async function openStaffImport(page: Page): Promise<void> {
  await openStaffTab(page);
  await pressButton(page, 'Import a spreadsheet');
}

export async function chooseCsv(page: Page, lines: string[]): Promise<void> {
  const content = new TextEncoder().encode(lines.join('\r\n'));
  await presentFile(page, { name: 'Staff list.csv', type: 'text/csv', content });
  await pressButton(page, /Choose (a|another) file/);
}
