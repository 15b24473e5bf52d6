import type { Page } from '@playwright/test';

import {
  buildLeave,
  chooseCover,
  chooseOption,
  createDailyWorker,
  createRequest,
  getDateAhead,
  openRequestForm,
  openTab,
} from '../requestSteps';
import { pickDateOrTime, pickOption, pressButton } from '../setupSteps';
import { captureScreen, expect, getData, signIn, test } from '../support';

async function captureAfter(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, `requests-${name}`);
}

function goBack(page: Page): Promise<void> {
  return pressButton(page, 'Back');
}

test("an employee's requests and forms", async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await page.getByText('Remaining').scrollIntoViewIfNeeded();
  await captureAfter(page, 'Remaining', 'home-balance');
  await openTab(page, 'Requests');
  await captureAfter(page, 'Unpaid leave', 'list');
  await pressButton(page, /Annual leave.*Rejected/);
  await captureAfter(page, /Rejected by/, 'detail-rejected');
  await goBack(page);
  await pressButton(page, /Overtime.*Pending/);
  await captureAfter(page, /Waiting for/, 'detail-overtime');
  await goBack(page);
  await chooseOption(page, 'Resignation');
  await captureAfter(page, 'No matching requests', 'list-no-match');
  await pressButton(page, 'New request');
  await captureAfter(page, 'Give notice', 'type-picker');
  await pressButton(page, 'Close');

  for (const [type, name] of [
    [/Overtime/, 'overtime'],
    [/Salary advance/, 'advance'],
    [/Medical visit/, 'visit'],
    [/Resignation/, 'resignation'],
  ] as const) {
    await openRequestForm(page, type);
    if (name === 'advance') await pressButton(page, 'Send request');
    await captureAfter(page, /Goes to/, `form-${name}`);
    await goBack(page);
  }
  await openRequestForm(page, /Leave/);
  await page.getByRole('switch', { name: 'Half day' }).click();
  await chooseOption(page, 'Afternoon');
  await page.getByLabel('Note (optional)').fill('School meeting');
  await captureAfter(page, '13.5 days', 'form-leave');
});

test('leave that is queued offline and refused later', async ({ company, openApp }) => {
  const page = await openApp(await createDailyWorker(company));
  await openTab(page, 'Requests');
  await captureAfter(page, 'No requests yet', 'list-empty');
  await openRequestForm(page, /Leave/);
  await pickDateOrTime(page, 'To', getDateAhead(company, 40));
  await captureAfter(page, /^-\d+ days?$/, 'form-leave-overdrawn');
  await page.context().setOffline(true);
  await captureAfter(page, /will be counted/, 'form-leave-offline');
  await pressButton(page, 'Send request');
  await captureAfter(page, 'Local', 'list-queued');
  await page.context().setOffline(false);
  await captureAfter(page, 'Failed', 'list-refused');
  await pressButton(page, 'Edit');
  await captureAfter(page, 'Request leave', 'form-leave-refused');
});

test("a manager's approvals", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openTab(page, 'Approvals');
  await captureAfter(page, 'Step 2 of 2', 'approvals');
  await pressButton(page, /Lena Fischer.*Annual leave/);
  await captureAfter(page, 'Choose a cover', 'approval-leave');
  await chooseCover(page, 'Noah Schneider');
  await captureAfter(page, /Free for/, 'approval-cover');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject request');
  await captureAfter(page, 'Fill this in.', 'approval-reject');
  await pressButton(page, 'Close');
  await goBack(page);
  await pressButton(page, /Sofia Rossi.*Medical visit/);
  await captureAfter(page, 'Dental Mitte', 'approval-visit');
  await goBack(page);
  await chooseOption(page, 'Others');
  await captureAfter(page, 'Salary advance', 'approvals-others');
  await pressButton(page, /Omar Haddad.*Salary advance/);
  await captureAfter(page, 'Car repair', 'approval-advance');
  await goBack(page);
  await chooseOption(page, 'Decided');
  await captureAfter(page, 'Rejected', 'approvals-decided');

  await pressButton(page, 'Approval workflows');
  await captureAfter(page, /then HR Manager/, 'workflows');
  await pressButton(page, /Leave.*Operations Lead/);
  await captureAfter(page, /Held today by Daniel/, 'workflow-editor');
  await pressButton(page, 'Move step 2 up');
  await pressButton(page, 'Remove step 2');
  await pickOption(page, 'Department', 'Facilities');
  await captureAfter(page, /Nobody holds/, 'workflow-vacant');
  await pressButton(page, 'Remove step 1');
  await captureAfter(page, /Add steps/, 'workflow-empty');
});

test("a step holder's list", async ({ openApp }) => {
  const page = await openApp(await signIn('katarzyna@example.com'));
  await captureAfter(page, /waiting for you/, 'home-to-approve');
  await openTab(page, 'Requests');
  await chooseOption(page, /To approve/);
  await captureAfter(page, 'Step 1 of 2', 'to-approve');
});

test('cancelling started leave, and adjusting the balance', async ({ company, openApp }) => {
  const employee = await createDailyWorker(company);
  const leave = buildLeave(getDateAhead(company, 0), getDateAhead(company, 2));
  const params = { path: { id: (await createRequest(employee, leave)).id } };
  await getData(
    company.manager.api.POST('/requests/{id}/approve', { params, body: { stepIndex: 0 } }),
  );
  const page = await openApp(company.manager);
  await openTab(page, 'Approvals');
  await captureAfter(page, 'Nothing to approve', 'approvals-empty');
  await chooseOption(page, 'Decided');
  await pressButton(page, /Maya Demir.*Annual leave/);
  await pressButton(page, 'Cancel request');
  await page.getByRole('switch', { name: 'Adjust the balance next' }).click();
  await page.getByLabel('Reason').fill('Called back for the site audit');
  await captureAfter(page, /days stay used/, 'cancel-started');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'Days' }).fill('2');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Days not taken');
  await captureAfter(page, /remaining in/, 'adjustment-form');
  await pressButton(page, 'Save');
  await goBack(page);

  await openTab(page, 'Staff');
  await pressButton(page, /Maya Demir/);
  await page.getByText('Annual leave', { exact: true }).last().scrollIntoViewIfNeeded();
  await captureAfter(page, 'Adjustments and other years', 'person-sections');
  await pressButton(page, /Adjustments and other years/);
  await captureAfter(page, 'Days not taken', 'balance');
});

test('a rejection returns to the list', async ({ company, openApp }) => {
  await createRequest(await createDailyWorker(company), buildLeave(getDateAhead(company, 7)));
  const page = await openApp(company.manager);
  await openTab(page, 'Approvals');
  await pressButton(page, /Maya Demir.*Annual leave/);
  await pressButton(page, 'Reject');
  await page.getByLabel('Reason').fill('Too few staff that week');
  await pressButton(page, 'Reject request');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureAfter(page, 'Nothing to approve', 'approvals-after-rejection');
});

test('holidays', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openTab(page, 'Approvals');
  await pressButton(page, 'My requests');
  await pressButton(page, 'Holidays');
  await captureAfter(page, 'Good Friday', 'holidays');
  await pressButton(page, /Good Friday/);
  await captureAfter(page, 'Edit holiday', 'holiday-sheet');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove holiday');
  await expect(page.getByText('Good Friday')).toHaveCount(0);
  await pressButton(page, 'Add holiday');
  await pickDateOrTime(page, 'Date', getDateAhead(company, 1));
  await page.getByLabel('Holiday name').fill("Founders' Day");
  await pressButton(page, 'Save');
  await captureAfter(page, 'Holiday saved', 'holiday-added');
});
