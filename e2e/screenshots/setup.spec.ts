import { randomUUID } from 'node:crypto';

import {
  fillEmployeeForm,
  openPicker,
  openStaffTab,
  pickDateOrTime,
  pickOption,
  pressButton,
  saveUnit,
} from '../setupSteps';
import {
  captureAtText,
  controlDevice,
  createEmployee,
  createPoint,
  createPunch,
  createShift,
  generateEmail,
  getData,
  test,
} from '../support';
import type { Company } from '../support/company';

const LONG_NAME = 'Maria Alexandra Konstantinopoulou-Featherstonehaugh da Silva';

async function createStaff(company: Company) {
  const { api } = company.manager;
  const job = { departmentId: randomUUID(), titleId: randomUUID() };
  await getData(api.POST('/departments', { body: { id: job.departmentId, name: 'Operations' } }));
  await getData(api.POST('/departments', { body: { id: randomUUID(), name: 'Facilities' } }));
  await getData(api.POST('/titles', { body: { id: job.titleId, name: 'Security Officer' } }));
  const names = ['Maya Demir', 'Lena Fischer', 'Omar Haddad', LONG_NAME];
  return Promise.all(names.map((fullName) => createEmployee(company, { fullName, ...job })));
}

test('departments and titles', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await pressButton(page, /Add a department/);
  await captureAtText(page, 'No departments yet', 'organization-empty');
  await createStaff(company);
  await captureAtText(page, '4 people', 'organization');
  await page.getByRole('radio', { name: 'Titles' }).click();
  await captureAtText(page, 'Security Officer', 'organization-titles');
  await page.getByRole('radio', { name: 'Departments' }).click();

  await pressButton(page, /^Operations/);
  await captureAtText(page, 'Edit department', 'organization-edit');
  await pressButton(page, 'Delete');
  await captureAtText(page, 'Delete Operations?', 'organization-delete');
  await pressButton(page, 'Delete department');
  await captureAtText(page, 'is in use by', 'organization-in-use');
});

test('staff', async ({ company, openApp }) => {
  await createStaff(company);
  const page = await openApp(company.manager);
  await openStaffTab(page);
  await captureAtText(page, 'Omar Haddad', 'staff');
  await pressButton(page, /Maya Demir/);
  await captureAtText(page, 'Hire date', 'employee-detail');
  await pressButton(page, 'Edit employee');
  await captureAtText(page, 'Full name', 'employee-form-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('Zoe');
  await captureAtText(page, 'Nobody found', 'staff-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Add employee');
  await pressButton(page, 'Save');
  await captureAtText(page, 'Works on public holidays', 'employee-form-errors');

  await openPicker(page, 'Department (optional)');
  await captureAtText(page, 'Facilities', 'department-picker');
  await pressButton(page, 'Add department');
  await saveUnit(page, 'Reception');
  await fillEmployeeForm(page, 'Jonas Silva', generateEmail());
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Save');
  await captureAtText(page, 'Jonas Silva', 'staff-offline');
});

test('verification points', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await pressButton(page, /Verification points/);
  await captureAtText(page, 'No points yet', 'points-empty');
  await pressButton(page, 'Add point');
  await captureAtText(page, 'Point name', 'point-form');

  await page.getByLabel('Point name').fill('North Gate');
  await page.getByRole('switch', { name: 'GPS' }).click();
  await pressButton(page, 'Use my location');
  await captureAtText(page, 'GPS drifts', 'point-form-gps');
  await page.getByRole('switch', { name: 'NFC tag' }).click();
  await page.getByRole('switch', { name: 'Bluetooth' }).click();
  await controlDevice(page, 'setAvailability', 'nfcReader', 'disabled');
  await pressButton(page, 'Scan tag');
  await pressButton(page, 'Save');
  await captureAtText(page, "iPhones can't", 'point-form-errors');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Scan tag');
  await page.getByLabel('Beacon UUID').fill(randomUUID());
  await captureAtText(page, 'Hold your phone to the tag', 'point-form-scanning');
  await controlDevice(page, 'presentTag', '04A1B2C3D4E5F6');
  await pressButton(page, 'Save');

  await createPoint(company, { name: 'Lobby', methods: ['qr'] });
  await captureAtText(page, 'Lobby', 'points');
  await pressButton(page, /North Gate/);
  await captureAtText(page, 'Share or print', 'point-detail');
  await captureAtText(page, 'Delete point', 'point-detail-end');
  await pressButton(page, 'Make a new code');
  await captureAtText(page, 'Replace this QR code?', 'point-regenerate');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await createPoint(company, { name: LONG_NAME, methods: ['qr'] });
  await pressButton(page, /Maria Alexandra/);
  await captureAtText(page, 'Share or print', 'point-detail-long-name');
});

test('schedule', async ({ company, openApp }) => {
  const point = await createPoint(company);
  for (const [index, employee] of (await createStaff(company)).entries()) {
    const startsInMinutes = index < 2 ? -5 : 240;
    const shift = await createShift(company, { employee, point, startsInMinutes });
    if (index === 0) await createPunch(employee, { shift, point, kind: 'in' });
  }
  const page = await openApp(company.manager);
  await pressButton(page, 'Schedule');
  await pressButton(page, 'Next week');
  await captureAtText(page, 'No shifts on this day', 'schedule-empty');
  await pressButton(page, 'Previous week');

  await pressButton(page, /Omar Haddad/);
  await pressButton(page, 'Edit shift');
  await captureAtText(page, 'Delete shift', 'shift-form-edit');
  await openPicker(page, 'Employee');
  await captureAtText(page, 'Security Officer', 'employee-picker');
  await pressButton(page, 'Close');
  await pickOption(page, 'Employee', 'Lena Fischer');
  await pickDateOrTime(page, 'End', '06:00');
  await pressButton(page, 'Save');
  await captureAtText(page, 'already has a shift', 'shift-form-overlap');
  await openPicker(page, 'Verification point');
  await captureAtText(page, 'GPS · QR code', 'point-picker');
});
