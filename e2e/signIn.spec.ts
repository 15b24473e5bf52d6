import { createEmployee, expect, generateEmail, test } from './support';
import { enterMailedCode, requestCode } from './signInSteps';

test('acceptance 1: a new manager creates the company and sees an empty Home', async ({
  openApp,
}) => {
  const email = generateEmail();
  const page = await openApp();
  await requestCode(page, email, 'Manager');
  await enterMailedCode(page, email);

  await page.getByLabel('Company name').fill('Harbor Facilities');
  await page.getByLabel('Your full name').fill('Priya Nair');
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('searchbox').fill('germ');
  await page.getByRole('button', { name: 'Germany' }).click();
  await page.getByRole('button', { name: 'Create company' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByLabel('On shift now, 0')).toBeVisible();
  await expect(page.getByText('No shifts today')).toBeVisible();
});

test('an employee signs in and pages through the welcome to Home', async ({ company, openApp }) => {
  const { email } = await createEmployee(company, { fullName: 'Lena Fischer' });
  const page = await openApp();
  await requestCode(page, email, 'Employee');
  await enterMailedCode(page, email);

  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('heading', { name: 'Lena Fischer' })).toBeVisible();
});

test('an employee who signs in as a manager stays an employee', async ({ company, openApp }) => {
  const { email } = await createEmployee(company);
  const page = await openApp();
  await requestCode(page, email, 'Manager');
  await enterMailedCode(page, email);

  await page.getByRole('button', { name: 'Continue as an employee' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Staff' })).toBeHidden();
});

test('an unmatched address is told to ask a manager', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await requestCode(page, email, 'Employee');
  await enterMailedCode(page, email);

  await expect(page.getByText('Ask your manager to add you.')).toBeVisible();
});

test('signing out ends the session on the phone and the server', async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  const page = await openApp(employee);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect
    .poll(async () => (await employee.api.GET('/auth/account')).response.status)
    .toBe(401);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
