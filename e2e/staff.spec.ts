import { randomUUID } from 'node:crypto';

import { openStaffTab, pickDateOrTime, pickOption, pressButton } from './setupSteps';
import { createEmployee, expect, getData, getLocalTime, test } from './support';
import type { User } from './support/users';

const MINUTES_PER_WEEK = 7 * 24 * 60;

async function getIban({ api, employeeId }: User): Promise<string | null> {
  const params = { path: { id: employeeId } };
  return (await getData(api.GET('/employees/{id}/iban', { params }))).iban;
}

test('acceptance 10: an invalid IBAN shows an error and is not saved', async ({
  company,
  openApp,
}) => {
  const employee = await createEmployee(company);
  const page = await openApp(employee);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /Add your IBAN/);
  const field = page.getByRole('textbox', { name: 'IBAN' });

  await field.fill('DE89 3704 0044 0532 0130 01');
  await pressButton(page, 'Save');

  await expect(page.getByText("This isn't a valid IBAN")).toBeVisible();
  expect(await getIban(employee)).toBeNull();

  await test.step('the corrected IBAN is saved', async () => {
    await field.fill('de89 3704 0044 0532 0130 00');
    await pressButton(page, 'Save');
    await expect(page.getByText('DE•• •••• 3000')).toBeVisible();
    expect(await getIban(employee)).toBe('DE89370400440532013000');
  });
});

test('a scheduled transfer can be cancelled', async ({ company, openApp }) => {
  const body = { id: randomUUID(), name: 'Facilities' };
  await getData(company.manager.api.POST('/departments', { body }));
  await createEmployee(company);
  const page = await openApp(company.manager);
  await openStaffTab(page);
  await pressButton(page, /Maya Demir/);
  await pressButton(page, 'Transfer');
  await pickOption(page, 'New department', 'Facilities');
  const nextWeek = getLocalTime(company.timeZone, MINUTES_PER_WEEK).date;
  await pickDateOrTime(page, 'Effective from', nextWeek);
  await pressButton(page, 'Save transfer');
  await expect(page.getByText(/^Moves · /).first()).toBeVisible();

  await pressButton(page, 'Cancel transfer');
  await page.getByLabel('Cancel this transfer?').getByText('Cancel transfer').click();

  await expect(page.getByText(/^Moves · /)).toHaveCount(0);
});

test('an exit signs the employee out, and a rehire follows it', async ({ company, openApp }) => {
  const employeePage = await openApp(await createEmployee(company));
  const page = await openApp(company.manager);
  await openStaffTab(page);
  await pressButton(page, /Maya Demir/);
  await pressButton(page, 'Record exit');
  await page.getByLabel('Reason').fill('End of contract');
  await pressButton(page, 'Save exit');

  await pressButton(page, 'Record exit');

  await expect(employeePage.getByRole('button', { name: 'Send code' })).toBeVisible();
  await pressButton(page, 'Rehire');
  await pressButton(page, 'Save rehire');
  await expect(page.getByText(/^(Hired|Left|Rehired) · /)).toHaveText([
    /^Rehired/,
    /^Left/,
    /^Hired/,
  ]);
});

test("an asset is on its holder's Profile until it is returned", async ({ company, openApp }) => {
  const employeePage = await openApp(await createEmployee(company));
  await employeePage.getByRole('tab', { name: 'Profile' }).click();
  const page = await openApp(company.manager);
  await openStaffTab(page);
  await pressButton(page, /Maya Demir/);
  await pressButton(page, 'Assign asset');
  await page.getByLabel('Item').fill('Radio');
  await page.getByLabel('Serial (optional)').fill('MTR-2041');
  await pressButton(page, 'Save');
  await expect(employeePage.getByText('MTR-2041')).toBeVisible();

  await pressButton(page, 'Return Radio');
  await pressButton(page, 'Mark as returned');

  await expect(employeePage.getByText('No assets')).toBeVisible();
});
