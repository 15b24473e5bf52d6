import { openRequestForm, openTab } from './requestSteps';
import { pickOption, pressButton } from './setupSteps';
import { fillAccidentForm } from './shiftReviewSteps';
import { controlDevice, createEmployee, expect, getData, test } from './support';

test('a reported accident counts on Home until the manager closes it', async ({
  company,
  openApp,
}) => {
  await createEmployee(company);
  const page = await openApp(company.manager);
  await pressButton(page, /Open accidents/);
  await pressButton(page, 'Report an accident');
  await pickOption(page, 'Injured employee', 'Maya Demir');
  await fillAccidentForm(page);
  await pressButton(page, 'Send report');
  await expect(page.getByRole('button', { name: /Maya Demir.*Lost time/ })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /Open accident.*1/);

  await pressButton(page, /Maya Demir.*Lost time/);
  await pressButton(page, 'Update status');
  await page.getByRole('dialog').getByRole('radio', { name: 'Closed' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  await expect(page.getByText('No open accidents')).toBeVisible();
});

test('an employee reports an injured colleague offline, after a restart', async ({
  company,
  openApp,
}) => {
  await createEmployee(company, { fullName: 'Jürgen Weiß' });
  const page = await openApp(await createEmployee(company));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Jürgen Weiß'));
  await controlDevice(page, 'setAirplaneMode', true);
  await page.reload();
  await openTab(page, 'Requests');
  await openRequestForm(page, /Report an accident/);
  await pickOption(page, 'Injured employee', 'Jürgen Weiß');
  await fillAccidentForm(page);
  await pressButton(page, 'Send report');
  await expect(page.getByText(/^Accident report ·/)).toBeVisible();

  await controlDevice(page, 'setAirplaneMode', false);

  await expect
    .poll(async () => (await getData(company.manager.api.GET('/accidents'))).items)
    .toMatchObject([{ employeeName: 'Jürgen Weiß' }]);
});
