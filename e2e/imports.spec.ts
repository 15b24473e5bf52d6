import { chooseCsv, HEADER, openStaffImport } from './importSteps';
import { pressButton } from './setupSteps';
import { expect, generateEmail, getData, signIn, test } from './support';

test('a manager answers the date question, reviews the rows and imports them', async ({
  company,
  openApp,
}) => {
  const email = generateEmail();
  const page = await openApp(company.manager);
  await openStaffImport(page);

  await chooseCsv(page, [
    HEADER,
    `Jürgen Weiß;${email};Facilities;Technician;03/02/2024;20,5`,
    'Omar Haddad;omar@;Facilities;Technician;04/02/2024;26',
  ]);
  await pressButton(page, /3 February 2024/);
  await expect(page.getByText('“omar@” is not an e-mail address.')).toBeVisible();
  await page.getByRole('button', { name: 'Add 1 person' }).dblclick();

  await expect(page.getByText('1 person added')).toBeVisible();
  const { api, employeeId } = await signIn(email);
  const params = { path: { id: employeeId } };
  expect(await getData(api.GET('/employees/{id}', { params }))).toMatchObject({
    fullName: 'Jürgen Weiß',
    departmentName: 'Facilities',
    hireDate: '2024-02-03',
    annualLeaveDays: 20.5,
  });
});

test('the template is shared as an Excel file', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openStaffImport(page);
  const download = page.waitForEvent('download');

  await pressButton(page, /Get the template/);

  expect((await download).suggestedFilename()).toBe('Shiftmark staff template.xlsx');
});
