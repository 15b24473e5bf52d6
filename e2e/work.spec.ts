import type { Page } from '@playwright/test';

import { pickOption, pressButton } from './setupSteps';
import { controlDevice, createEmployee, expect, getData, test } from './support';
import {
  addQuickItem,
  answerItem,
  attachPhoto,
  createPlan,
  EXITS_ITEM,
  listInspections,
  openWorkSegment,
  PLAN_NAME,
  SIGNS_ITEM,
} from './workSteps';

const COMPLETE_RECORD = {
  title: PLAN_NAME,
  quick: false,
  items: [
    { label: EXITS_ITEM, result: 'fail', note: 'Boxes at exit 3', photoUrl: expect.any(String) },
    { label: SIGNS_ITEM, result: 'pass', note: '', photoUrl: null },
  ],
};

async function answerPlan(page: Page): Promise<void> {
  await openWorkSegment(page, 'Inspections');
  await page.getByRole('button', { name: PLAN_NAME }).click();
  await pressButton(page, 'Start inspection');
  await answerItem(page, EXITS_ITEM, 'Fail');
  await page.getByLabel(`Note on ${EXITS_ITEM}`).fill('Boxes at exit 3');
  await attachPhoto(page);
  await answerItem(page, SIGNS_ITEM, 'Pass');
}

/** Lets the server handle the next request to `path`, and withholds its response. */
function withholdResponse(page: Page, path: string): Promise<void> {
  return new Promise((resolve) => {
    void page.route(
      `**${path}`,
      async (route) => {
        await route.fetch();
        resolve();
      },
      { times: 1 },
    );
  });
}

test('acceptance 8: Quick Start with 2 items is saved as quick', async ({ company, openApp }) => {
  const page = await openApp(await createEmployee(company));
  await openWorkSegment(page, 'Inspections');
  await expect(page.getByText('No inspection plans')).toBeVisible();

  await page.getByRole('button', { name: 'Quick Start' }).click();
  await addQuickItem(page, 'Gate locks');
  await addQuickItem(page, 'Fence is intact');
  await answerItem(page, 'Gate locks', 'Pass');
  await answerItem(page, 'Fence is intact', 'N/A');
  await pressButton(page, 'Finish inspection');

  await expect(page.getByText('Quick', { exact: true })).toBeVisible();
  await expect
    .poll(() => listInspections(company.manager))
    .toMatchObject([{ quick: true, items: [{ result: 'pass' }, { result: 'na' }] }]);
});

test('a run survives a restart and the removal of its plan', async ({ company, openApp }) => {
  const { manager } = company;
  const params = { path: { id: (await createPlan(manager)).id } };
  const page = await openApp(await createEmployee(company));
  await answerPlan(page);
  await getData(manager.api.PATCH('/inspection-plans/{id}', { params, body: { items: ['New'] } }));
  await getData(manager.api.DELETE('/inspection-plans/{id}', { params }));

  await page.reload();
  await openWorkSegment(page, 'Inspections');
  await page.getByRole('button', { name: '2 of 2 answered' }).click();
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Finish inspection');
  await expect(page.getByText('Photo saved on this phone')).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', false);

  await expect.poll(() => listInspections(manager)).toMatchObject([COMPLETE_RECORD]);
});

test('restarts after lost responses leave one complete record', async ({ company, openApp }) => {
  await createPlan(company.manager);
  const page = await openApp(await createEmployee(company));
  await answerPlan(page);
  const photoStored = withholdResponse(page, '/files');
  const recordStored = withholdResponse(page, '/sync/inspections');

  await pressButton(page, 'Finish inspection');
  await photoStored;
  await page.reload();
  await recordStored;
  await page.reload();

  await openWorkSegment(page, 'Inspections');
  await page.getByRole('button', { name: 'Pending records' }).click();
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect(await listInspections(company.manager)).toMatchObject([COMPLETE_RECORD]);
});

test('a failed item becomes a task that its assignee finishes', async ({ company, openApp }) => {
  await createPlan(company.manager);
  const employeePage = await openApp(await createEmployee(company));
  await answerPlan(employeePage);
  await pressButton(employeePage, 'Finish inspection');
  const managerPage = await openApp(company.manager);
  await openWorkSegment(managerPage, 'Inspections');
  await managerPage.getByRole('radio', { name: 'Results' }).click();
  await managerPage.getByRole('button', { name: '1 failed' }).click();
  const photo = managerPage.getByRole('img', { name: 'Photo' });
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);

  await pressButton(managerPage, `Create task for ${EXITS_ITEM}`);
  await expect(managerPage.getByText('Task open')).toBeVisible();
  await employeePage.reload();
  await employeePage.getByRole('button', { name: `${EXITS_ITEM} Tomorrow 17:00` }).click();
  await pressButton(employeePage, 'Mark done');

  await expect(managerPage.getByText('Task done')).toBeVisible();
});

test('a manager writes a plan with ordered items', async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  const page = await openApp(company.manager);
  await openWorkSegment(page, 'Inspections');

  await pressButton(page, 'Add plan');
  await page.getByLabel('Plan name').fill(PLAN_NAME);
  await pickOption(page, 'Assignee (optional)', employee.fullName);
  await page.getByRole('textbox', { name: 'Item 1' }).fill(SIGNS_ITEM);
  await pressButton(page, 'Add item');
  await page.getByRole('textbox', { name: 'Item 2' }).fill(EXITS_ITEM);
  await pressButton(page, 'Move item 2 up');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: PLAN_NAME })).toBeVisible();
  expect((await getData(employee.api.GET('/inspection-plans'))).items).toMatchObject([
    { assigneeId: employee.employeeId, items: [EXITS_ITEM, SIGNS_ITEM] },
  ]);
});
