import { captureScreen, createEmployee, createPoint, createShift, expect, test } from '../support';

test('notifications', async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  const point = await createPoint(company);
  const page = await openApp(employee);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await createShift(company, { employee, point });
  await createShift(company, { employee, point, startsInMinutes: 24 * 60 });
  await expect(page.getByRole('alert')).toContainText('New shift');
  await expect(page.getByRole('button', { name: /New shift/ })).toHaveCount(2);
  await captureScreen(page, 'notifications');
});
