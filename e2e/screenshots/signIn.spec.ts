import type { Page } from '@playwright/test';

import {
  captureAtText,
  captureScreen,
  controlDevice,
  createCompany,
  createEmployee,
  expect,
  generateEmail,
  getData,
  readCode,
  test,
} from '../support';
import { enterMailedCode, requestCode } from '../signInSteps';

async function captureWelcomePages(page: Page, role: string): Promise<void> {
  for (const number of [1, 2, 3]) {
    if (number > 1) await page.getByRole('button', { name: 'Next' }).click();
    await expect(page.getByLabel(`Page ${number} of 3`)).toBeVisible();
    await captureScreen(page, `welcome-${role}-${number}`);
  }
}

test('e-mail screen', async ({ openApp }) => {
  const page = await openApp();
  await captureAtText(page, 'Welcome to Shiftmark', 'sign-in-employee');
  await page.getByRole('radio', { name: 'Manager' }).click();
  await captureScreen(page, 'sign-in-manager');

  await page.getByRole('button', { name: 'Send code' }).click();
  await captureAtText(page, 'Enter an e-mail address', 'sign-in-invalid');

  await page.getByLabel('Work e-mail').fill(generateEmail());
  await controlDevice(page, 'setAirplaneMode', true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureAtText(page, 'Needs a connection.', 'sign-in-offline');
});

test('slow server', async ({ openApp }) => {
  const page = await openApp();
  // The request is never answered, so the app's own timeout ends it.
  await page.route('**/auth/code', () => undefined);
  await page.getByLabel('Work e-mail').fill(generateEmail());
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureScreen(page, 'sign-in-sending');
  await expect(page.getByText("We couldn't reach Shiftmark")).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'sign-in-timeout');
});

test('rate limit', async ({ company, openApp }) => {
  const email = generateEmail();
  for (let codeCount = 0; codeCount < 5; codeCount += 1) {
    await getData(company.manager.api.POST('/auth/code', { body: { email } }));
  }
  const page = await openApp();
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureAtText(page, 'Too many codes', 'sign-in-rate-limit');
});

test('ended session', async ({ company, openApp }) => {
  await getData(company.manager.api.POST('/auth/sign-out'));
  const page = await openApp(company.manager, { skipWelcome: false });
  await captureAtText(page, 'Your sign-in has expired', 'sign-in-session-ended');
});

test('code screen', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await requestCode(page, email, 'Employee');
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');

  const wrongCode = (await readCode(email)) === '000000' ? '111111' : '000000';
  await page.getByLabel('Six-digit code').fill(wrongCode);
  await captureAtText(page, "That code isn't right", 'sign-in-code-wrong');

  await enterMailedCode(page, email);
  await captureAtText(page, 'Ask your manager to add you.', 'sign-in-unmatched');
});

test('choice between companies', async ({ company, openApp }) => {
  const { email, fullName } = await createEmployee(company);
  const { manager } = await createCompany({ name: 'Harbor Facilities' });
  const body = { id: crypto.randomUUID(), email, fullName, hireDate: '2024-01-01' };
  await getData(manager.api.POST('/employees', { body: { ...body, annualLeaveDays: 14 } }));
  const page = await openApp();
  await requestCode(page, email, 'Employee');
  await enterMailedCode(page, email);
  await captureAtText(page, 'Choose a company', 'company-choice');
});

test('company setup', async ({ company, openApp }) => {
  const { email } = await createEmployee(company);
  const page = await openApp();
  await requestCode(page, email, 'Manager');
  await enterMailedCode(page, email);
  await captureAtText(page, 'Continue as an employee', 'company-choice-employee');

  await page.getByRole('button', { name: 'Create a company' }).click();
  await captureAtText(page, 'Company name', 'company-setup');
  await page.getByRole('button', { name: 'Create company' }).click();
  await expect(page.getByText('Fill this in.')).toHaveCount(2);
  await captureScreen(page, 'company-setup-invalid');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await captureAtText(page, 'Abidjan', 'company-setup-time-zone');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureAtText(page, 'No matches', 'company-setup-no-match');
});

test("manager's welcome and profile", async ({ company, openApp }) => {
  const page = await openApp(company.manager, { skipWelcome: false });
  await captureWelcomePages(page, 'manager');
  await page.getByRole('button', { name: 'Get started' }).click();

  await controlDevice(page, 'setAirplaneMode', true);
  await page.getByRole('button', { name: 'Open profile' }).click();
  await captureAtText(page, 'Personal data', 'profile-offline');
  await controlDevice(page, 'setAirplaneMode', false);
  await captureAtText(page, company.manager.email, 'profile-manager');
});

test("employee's welcome and profile", async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  const page = await openApp(employee, { skipWelcome: false });
  await captureWelcomePages(page, 'employee');
  await page.getByRole('button', { name: 'Get started' }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureAtText(page, employee.email, 'profile-employee');
  await captureAtText(page, 'Sign out', 'profile-settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureAtText(page, 'Sign out?', 'profile-sign-out');
});
