import { pickOption, pressButton } from './setupSteps';
import { fillAccidentForm } from './shiftReviewSteps';
import { createEmployee, expect, test } from './support';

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
