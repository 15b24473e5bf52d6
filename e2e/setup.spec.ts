import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  fillEmployeeForm,
  openStaffTab,
  pickDateOrTime,
  pickOption,
  pressButton,
  saveUnit,
} from './setupSteps';
import {
  controlDevice,
  createCompany,
  createEmployee,
  createPoint,
  createShift,
  expect,
  generateEmail,
  getData,
  getLocalTime,
  signIn,
  test,
} from './support';

test('a new company sets up its first shift and follows it live', async ({ company, openApp }) => {
  test.slow();
  const email = generateEmail();
  const manager = await openApp(company.manager);

  await test.step('the manager follows the checklist', async () => {
    await pressButton(manager, /Add a department/);
    await pressButton(manager, 'Add department');
    await saveUnit(manager, 'Operations');
    await manager.getByRole('radio', { name: 'Titles' }).click();
    await pressButton(manager, 'Add title');
    await saveUnit(manager, 'Security Officer');
    await pressButton(manager, 'Back');

    await pressButton(manager, /Add your staff/);
    await fillEmployeeForm(manager, 'Maya Demir', email);
    await pickOption(manager, 'Department (optional)', 'Operations');
    await pickOption(manager, 'Title (optional)', 'Security Officer');
    await pressButton(manager, 'Save');

    await pressButton(manager, /Add a verification point/);
    await manager.getByLabel('Point name').fill('North Gate');
    await pressButton(manager, 'Save');

    await pressButton(manager, /Plan the first shift/);
    await pickOption(manager, 'Employee', 'Maya Demir');
    await pickOption(manager, 'Verification point', 'North Gate');
    await pickDateOrTime(manager, 'Start', getLocalTime(company.timeZone, 5).time);
    await pressButton(manager, 'Save');
  });

  const shiftRow = manager.getByRole('button', { name: /Maya Demir/ });
  await expect(shiftRow).toContainText('North Gate');
  const points = await getData(company.manager.api.GET('/points'));
  const employee = await openApp(await signIn(email));

  for (const [action, expectedStatus] of [
    ['Start shift', 'On shift'],
    ['Break in', 'On break'],
    ['Break out', 'On shift'],
    ['End shift', 'Completed'],
  ] as const) {
    await test.step(`after "${action}" the manager sees "${expectedStatus}"`, async () => {
      await controlDevice(employee, 'presentQrValue', points.items[0]?.qrCode ?? '');
      await pressButton(employee, action);
      if (action === 'End shift') await pressButton(employee, 'End now');
      await expect(shiftRow).toContainText(expectedStatus);
    });
  }
});

test('a shift typed as 09:00 in another time zone starts at 09:00 company time', async ({
  openApp,
}) => {
  // The browser is in Europe/Berlin.
  const company = await createCompany({ timeZone: 'Pacific/Tarawa' });
  await createPoint(company);
  const page = await openApp(company.manager);
  await pressButton(page, /Plan the first shift/);
  await pickOption(page, 'Employee', 'Daniel Okafor');
  await pickOption(page, 'Verification point', 'North Gate');
  await pickDateOrTime(page, 'Date', '2099-03-10');
  await pickDateOrTime(page, 'Start', '09:00');

  await pressButton(page, 'Save');

  await expect(page.getByText('Shift planned')).toBeVisible();
  expect((await getData(company.manager.api.GET('/shifts'))).items).toMatchObject([
    { date: '2099-03-10', plannedStart: '2099-03-10T09:00:00+12:00' },
  ]);
});

test('clearing the department removes the stored value', async ({ company, openApp }) => {
  const { api } = company.manager;
  const department = { id: randomUUID(), name: 'Operations' };
  await getData(api.POST('/departments', { body: department }));
  const { employeeId } = await createEmployee(company, { departmentId: department.id });
  const page = await openApp(company.manager);
  await openStaffTab(page);
  await pressButton(page, /Maya Demir/);
  await pressButton(page, 'Edit employee');

  await pressButton(page, 'Clear Department (optional)');
  await pressButton(page, 'Save');

  await expect(page.getByText('Changes saved')).toBeVisible();
  const saved = await getData(api.GET('/employees/{id}', { params: { path: { id: employeeId } } }));
  expect(saved.departmentId).toBeNull();
});

test('an employee and a new title saved offline are sent on reconnect', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.manager);
  await openStaffTab(page);
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Add employee');
  await fillEmployeeForm(page, 'Lena Fischer', generateEmail());
  await pressButton(page, 'Title (optional)');
  await pressButton(page, 'Add title');
  await saveUnit(page, 'Team Lead');
  await pressButton(page, 'Save');
  await expect(page.getByText('Lena Fischer')).toBeVisible();

  await controlDevice(page, 'setAirplaneMode', false);

  await expect(page.getByRole('button', { name: /Lena Fischer/ })).toContainText('Team Lead');
});

test('deleting a shift returns to the schedule without it', async ({ company, openApp }) => {
  await createShift(company, {
    employee: await createEmployee(company),
    point: await createPoint(company),
  });
  const page = await openApp(company.manager);
  await pressButton(page, 'Schedule');
  await pressButton(page, /Maya Demir/);
  await pressButton(page, 'Edit shift');

  await pressButton(page, 'Delete shift');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No shifts on this day')).toBeVisible();
});

test("a point's QR code is shared as a PNG named after it", async ({ company, openApp }) => {
  await createPoint(company);
  const page = await openApp(company.manager);
  await pressButton(page, /Verification points/);
  await pressButton(page, /North Gate/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share or print'),
  ]);

  expect(download.suggestedFilename()).toBe('North Gate QR code.png');
  expect((await readFile(await download.path())).toString('ascii', 1, 4)).toBe('PNG');
});
