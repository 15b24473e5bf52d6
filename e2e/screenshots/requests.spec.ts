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
import {
  captureAtText,
  captureScreen,
  controlDevice,
  expect,
  getData,
  signIn,
  test,
} from '../support';

function goBack(page: Page): Promise<void> {
  return pressButton(page, 'Back');
}

test("an employee's requests and forms", async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await page.getByText('Remaining').scrollIntoViewIfNeeded();
  await captureAtText(page, 'Remaining', 'requests-home-balance');
  await openTab(page, 'Requests');
  await captureAtText(page, 'Unpaid leave', 'requests-list');
  await pressButton(page, /Annual leave.*Rejected/);
  await captureAtText(page, /Rejected by/, 'requests-detail-rejected');
  await goBack(page);
  await pressButton(page, /Overtime.*Pending/);
  await captureAtText(page, /Waiting for/, 'requests-detail-overtime');
  await goBack(page);
  await chooseOption(page, 'Resignation');
  await captureAtText(page, 'No matching requests', 'requests-list-no-match');
  await pressButton(page, 'New request');
  await captureAtText(page, 'Give notice', 'requests-type-picker');
  await pressButton(page, 'Close');

  for (const [type, name] of [
    [/Overtime/, 'overtime'],
    [/Salary advance/, 'advance'],
    [/Medical visit/, 'visit'],
    [/Resignation/, 'resignation'],
  ] as const) {
    await openRequestForm(page, type);
    if (name === 'advance') await pressButton(page, 'Send request');
    await captureAtText(page, /Goes to/, `requests-form-${name}`);
    await goBack(page);
  }
  await openRequestForm(page, /Leave/);
  await page.getByRole('switch', { name: 'Half day' }).click();
  await chooseOption(page, 'Afternoon');
  await page.getByLabel('Note (optional)').fill('School meeting');
  await captureAtText(page, '13.5 days', 'requests-form-leave');
});

test("withdrawing a request, and a doctor's report", async ({ company, openApp }) => {
  const employee = await createDailyWorker(company);
  await createRequest(employee, buildLeave(getDateAhead(company, 7)));
  const page = await openApp(employee);
  await openTab(page, 'Requests');
  await pressButton(page, /Annual leave.*Pending/);
  await pressButton(page, 'Cancel request');
  await captureAtText(page, 'Cancel this request?', 'requests-withdrawal');
  await pressButton(page, 'Keep it');
  await goBack(page);

  await openRequestForm(page, /Medical visit/);
  await pressButton(page, /Add.*photo/);
  await captureAtText(page, /Take.*photo/, 'requests-form-visit-photo-source');
  await controlDevice(page, 'setAvailability', 'qrScanner', 'denied');
  await pressButton(page, /Take.*photo/);
  await captureAtText(page, 'Allow camera access', 'requests-form-visit-denied');
});

test('leave that is queued offline and refused later', async ({ company, openApp }) => {
  const page = await openApp(await createDailyWorker(company));
  await openTab(page, 'Requests');
  await captureAtText(page, 'No requests yet', 'requests-list-empty');
  await openRequestForm(page, /Leave/);
  await pickDateOrTime(page, 'To', getDateAhead(company, 40));
  await captureAtText(page, /^-\d+ days?$/, 'requests-form-leave-overdrawn');
  await page.context().setOffline(true);
  await captureAtText(page, /will be counted/, 'requests-form-leave-offline');
  await pressButton(page, 'Send request');
  await captureAtText(page, 'Local', 'requests-list-queued');
  await page.context().setOffline(false);
  await captureAtText(page, 'Failed', 'requests-list-refused');
  await pressButton(page, 'Edit');
  await captureAtText(page, 'Request leave', 'requests-form-leave-refused');
});

test("a manager's approvals", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openTab(page, 'Approvals');
  await captureAtText(page, 'Step 2 of 2', 'requests-approvals');
  await pressButton(page, /Lena Fischer.*Annual leave/);
  await page.getByText('Choose a cover').waitFor();
  await captureScreen(page, 'requests-approval-leave');
  await chooseCover(page, 'Noah Schneider');
  await captureAtText(page, /Free for/, 'requests-approval-cover');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject request');
  await captureAtText(page, 'Fill this in.', 'requests-approval-reject');
  await pressButton(page, 'Close');
  await goBack(page);
  await pressButton(page, /Sofia Rossi.*Medical visit/);
  await captureAtText(page, 'Dental Mitte', 'requests-approval-visit');
  await goBack(page);
  await chooseOption(page, 'Others');
  await captureAtText(page, 'Salary advance', 'requests-approvals-others');
  await pressButton(page, /Omar Haddad.*Salary advance/);
  await captureAtText(page, 'Car repair', 'requests-approval-advance');
  await goBack(page);
  await chooseOption(page, 'Decided');
  await captureAtText(page, 'Rejected', 'requests-approvals-decided');

  await pressButton(page, 'Approval workflows');
  await captureAtText(page, /then HR Manager/, 'requests-workflows');
  await pressButton(page, /Leave.*Operations Lead/);
  await captureAtText(page, /Held today by Daniel/, 'requests-workflow-editor');
  await pressButton(page, 'Move step 2 up');
  await pressButton(page, 'Remove step 2');
  await pickOption(page, 'Department', 'Facilities');
  await captureAtText(page, /Nobody holds/, 'requests-workflow-vacant');
  await pressButton(page, 'Remove step 1');
  await captureAtText(page, /Add steps/, 'requests-workflow-empty');
});

test("a step holder's list", async ({ openApp }) => {
  const page = await openApp(await signIn('katarzyna@example.com'));
  await captureAtText(page, /waiting for you/, 'requests-home-to-approve');
  await openTab(page, 'Requests');
  await chooseOption(page, /To approve/);
  await captureAtText(page, 'Step 1 of 2', 'requests-to-approve');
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
  await captureAtText(page, 'Nothing to approve', 'requests-approvals-empty');
  await chooseOption(page, 'Decided');
  await pressButton(page, /Maya Demir.*Annual leave/);
  await pressButton(page, 'Cancel request');
  await page.getByRole('switch', { name: 'Adjust the balance next' }).click();
  await page.getByLabel('Reason').fill('Called back for the site audit');
  await captureAtText(page, /days stay used/, 'requests-cancel-started');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'Days' }).fill('2');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Days not taken');
  await captureAtText(page, 'After saving', 'requests-adjustment-form');
  await pressButton(page, 'Save');
  await goBack(page);

  await openTab(page, 'Staff');
  await pressButton(page, /Maya Demir/);
  await page.getByText('Annual leave', { exact: true }).last().scrollIntoViewIfNeeded();
  await captureAtText(page, 'Adjustments and other years', 'requests-person-sections');
  await pressButton(page, /Adjustments and other years/);
  await captureAtText(page, 'Days not taken', 'requests-balance');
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
  await captureAtText(page, 'Nothing to approve', 'requests-approvals-after-rejection');
});

test("a manager's own leave, and holidays", async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openTab(page, 'Approvals');
  await pressButton(page, 'My requests');
  await openRequestForm(page, /Leave/);
  await captureAtText(page, /Goes to/, 'requests-form-leave-manager');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Home');
  await pressButton(page, /^Holidays/);
  await captureAtText(page, 'Good Friday', 'requests-holidays');
  await pressButton(page, /Good Friday/);
  await captureAtText(page, 'Edit holiday', 'requests-holiday-sheet');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove holiday');
  await expect(page.getByText('Good Friday')).toHaveCount(0);
  await pressButton(page, 'Add holiday');
  await pickDateOrTime(page, 'Date', getDateAhead(company, 1));
  await page.getByLabel('Holiday name').fill("Founders' Day");
  await pressButton(page, 'Save');
  await captureAtText(page, 'Holiday saved', 'requests-holiday-added');
});
