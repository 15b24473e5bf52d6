import { createEmployee, createPoint, createShift, expect, test } from './support';

test('a new shift arrives live, and its inbox entry opens it', async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  const point = await createPoint(company);
  const page = await openApp(employee);
  await expect(page.getByText('No shifts planned')).toBeVisible();

  await createShift(company, { employee, point });
  await page.getByRole('button', { name: 'Notifications, 1' }).click();
  await page.getByRole('button', { name: /New shift/ }).click();

  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
});
