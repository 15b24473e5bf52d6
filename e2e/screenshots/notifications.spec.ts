import { planShift } from '../clockSteps';
import { pressButton } from '../setupSteps';
import {
  captureAtText,
  captureLoadStates,
  captureScreen,
  createEmployee,
  createPoint,
  createShift,
  expect,
  signIn,
  test,
} from '../support';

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

test('an inbox that has to load, and a shift that has been deleted', async ({
  company,
  openApp,
}) => {
  const { employee, shift } = await planShift(company);
  await company.manager.api.DELETE('/shifts/{id}', { params: { path: { id: shift.id } } });
  const page = await openApp(employee);
  await page.getByRole('button', { name: /^Notifications/ }).waitFor();
  await captureLoadStates(page, 'notifications', () => pressButton(page, /^Notifications/));
  await pressButton(page, /New shift/);
  await captureAtText(page, 'This shift is no longer planned', 'shift-detail-deleted');
});

test("the demo company's inboxes", async ({ openApp }) => {
  for (const [role, email] of [
    ['manager', 'daniel@example.com'],
    ['employee', 'maya@example.com'],
  ] as const) {
    const page = await openApp(await signIn(email));
    await page.getByRole('button', { name: /^Notifications/ }).click();
    await expect(page.getByRole('button', { name: /Leave request/ }).first()).toBeVisible();
    await captureScreen(page, `notifications-${role}`);
  }
});
