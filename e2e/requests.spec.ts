import { readFile } from 'node:fs/promises';

import {
  buildLeave,
  chooseCover,
  chooseOption,
  createDailyWorker,
  createHolder,
  createRequest,
  getDateAhead,
  getRequest,
  openRequestForm,
  openTab,
} from './requestSteps';
import { pickDateOrTime, pickOption, pressButton } from './setupSteps';
import {
  createEmployee,
  createPoint,
  createShift,
  expect,
  getData,
  presentFile,
  test,
} from './support';

test('acceptance 4: a pending half day leaves 13.5 of 14 days', async ({ company, openApp }) => {
  const page = await openApp(await createDailyWorker(company));
  await pressButton(page, 'Request leave');
  await pickDateOrTime(page, 'From', getDateAhead(company, 0));
  await page.getByRole('switch', { name: 'Half day' }).click();
  await expect(page.getByText('13.5 days')).toBeVisible();

  await pressButton(page, 'Send request');

  await expect(page.getByText('Leave days · 0.5 pending')).toBeVisible();
  await expect(page.getByText('13.5', { exact: true })).toBeVisible();
});

test('acceptance 5: the first of two approvals leaves the request pending at step 2', async ({
  company,
  openApp,
}) => {
  const lead = await createHolder(company, 'Operations', 'Operations Lead', 'Priya Nair');
  await createHolder(company, 'People', 'HR Manager', 'Noah Schneider');
  const managerPage = await openApp(company.manager);
  await openTab(managerPage, 'Approvals');
  await pressButton(managerPage, 'Approval workflows');
  await pressButton(managerPage, /Leave.*Any manager decides/);
  for (const [department, title] of [
    ['Operations', 'Operations Lead'],
    ['People', 'HR Manager'],
  ] as const) {
    await pressButton(managerPage, 'Add step');
    for (const [field, option] of [
      ['Department', department],
      ['Title', title],
    ] as const) {
      await pressButton(managerPage, field);
      await managerPage.getByRole('dialog').getByRole('button', { name: option }).click();
      await expect(managerPage.getByRole('dialog')).toBeHidden();
    }
  }
  await pressButton(managerPage, 'Save');
  await expect(managerPage.getByText('Operations Lead, then HR Manager')).toBeVisible();
  const employee = await createDailyWorker(company);
  const request = await createRequest(employee, buildLeave(getDateAhead(company, 7)));
  const page = await openApp(lead.holder);
  await pressButton(page, /1 request is waiting for you/);
  await pressButton(page, /Maya Demir/);

  await pressButton(page, 'Approve');

  await expect(page.getByText('Nothing to approve')).toBeVisible();
  expect(await getRequest(employee, request)).toMatchObject({
    status: 'pending',
    stepIndex: 1,
    approvers: { names: ['Noah Schneider'] },
  });
});

test('acceptance 6: the approver picks a cover, who takes over the shift', async ({
  company,
  openApp,
}) => {
  const employee = await createDailyWorker(company);
  const cover = await createEmployee(company, { fullName: 'Jonas Silva' });
  const point = await createPoint(company);
  const shift = await createShift(company, { employee, point, startsInMinutes: 24 * 60 });
  const request = await createRequest(employee, buildLeave(shift.date));
  const page = await openApp(company.manager);
  await pressButton(page, /To approve/);
  await pressButton(page, /Maya Demir.*Annual leave/);
  await chooseCover(page, 'Jonas Silva');
  await expect(page.getByText('Free for the shift')).toBeVisible();

  await pressButton(page, 'Approve');

  await expect(page.getByText('Request approved')).toBeVisible();
  expect((await getRequest(employee, request)).coverEmployeeId).toBe(cover.employeeId);
  const { items } = await getData(cover.api.GET('/shifts'));
  expect(items.map(({ id }) => id)).toEqual([shift.id]);
});

test('a medical visit with a photo is queued offline and sent on reconnecting', async ({
  company,
  openApp,
}) => {
  const page = await openApp(await createEmployee(company));
  await openTab(page, 'Requests');
  await openRequestForm(page, /Medical visit/);
  await page.context().setOffline(true);
  await page.getByLabel('Clinic').fill('Praxis am Park');
  const content = await readFile('assets/icon.png');
  await presentFile(page, { name: 'note.png', type: 'image/png', content });
  await pressButton(page, /Add.*photo/);
  await pressButton(page, /Take.*photo/);
  await expect(page.getByRole('button', { name: /Remove.*photo/ })).toBeVisible();
  await pressButton(page, 'Send request');
  await expect(page.getByText('Will send when online', { exact: true }).first()).toBeVisible();

  await page.context().setOffline(false);

  await pressButton(page, /Medical visit.*Pending/);
  await expect(page.getByText('Praxis am Park')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
});

test('a manager raises overtime for staff', async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  const page = await openApp(company.manager);
  await openTab(page, 'Approvals');
  await pressButton(page, 'My requests');
  await openRequestForm(page, /Overtime/);
  await pickOption(page, 'Employee', 'Maya Demir');
  await pickDateOrTime(page, 'End', '01:00');
  await chooseOption(page, 'Night');
  await expect(page.getByText('Ends the next day')).toBeVisible();

  await pressButton(page, 'Send request');

  await expect(page.getByText('Request sent')).toBeVisible();
  const { items } = await getData(employee.api.GET('/requests'));
  expect(items).toMatchObject([{ overtimeType: 'night', overtimeMinutes: 480 }]);
});
