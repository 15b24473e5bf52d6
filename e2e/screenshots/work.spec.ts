import type { Page } from '@playwright/test';

import { pressButton } from '../setupSteps';
import {
  captureAtText,
  captureScreen,
  controlDevice,
  createEmployee,
  expect,
  signIn,
  test,
} from '../support';
import {
  addQuickItem,
  answerItem,
  attachPhoto,
  EXITS_ITEM,
  openWorkSegment,
  PLAN_NAME,
} from '../workSteps';

const TOAST_PATTERN = /Inspection saved|was not accepted\./;

async function captureAfterToast(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByText(TOAST_PATTERN)).toBeHidden();
  await captureAtText(page, text, `work-${name}`);
}

function pressRow(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function finishQuickInspection(page: Page, name: string, photo?: Uint8Array): Promise<void> {
  await pressRow(page, 'Quick Start');
  await page.getByLabel('Name (optional)').fill(name);
  await addQuickItem(page, 'Shutter closes fully');
  await answerItem(page, 'Shutter closes fully', 'Fail');
  await attachPhoto(page, photo);
  await pressButton(page, 'Finish inspection');
}

test("an employee's tasks and checklist", async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await captureAfterToast(page, 'Test car park cameras', 'home');
  await openWorkSegment(page, 'Tasks');
  await captureAfterToast(page, 'Upcoming', 'tasks-employee');
  await pressRow(page, 'Check fire doors');
  await captureAfterToast(page, 'Assigned by', 'task');
  await pressButton(page, 'Back');

  await openWorkSegment(page, 'Inspections');
  await pressRow(page, PLAN_NAME);
  await captureAfterToast(page, 'Checklist', 'plan');
  await pressButton(page, 'Start inspection');
  await answerItem(page, EXITS_ITEM, 'Pass');
  await answerItem(page, 'Fire doors close by themselves', 'Fail');
  await page.getByLabel('Note on Fire doors').fill('Door 3 stays open by a few centimetres.');
  await attachPhoto(page);
  await captureAfterToast(page, EXITS_ITEM, 'run');
  await pressButton(page, 'Finish inspection');
  await expect(page.getByText('Choose Pass, Fail or N/A.').nth(1)).toBeInViewport();
  await captureAfterToast(page, 'still need an answer', 'run-incomplete');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureAfterToast(page, 'In progress', 'plans-employee');

  // The page stays offline, so the demo task is never changed on the server.
  await controlDevice(page, 'setAirplaneMode', true);
  await openWorkSegment(page, 'Tasks');
  await pressRow(page, 'Check fire doors');
  await pressButton(page, 'Mark done');
  await captureAfterToast(page, 'Will send when online', 'task-done-offline');
  await pressButton(page, 'Back');
  await captureAfterToast(page, 'Will send when online', 'tasks-offline');
});

test("a manager's tasks, plans and results", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openWorkSegment(page, 'Tasks');
  await captureAfterToast(page, 'Replace barrier lamp', 'tasks-manager');
  await page.getByRole('radio', { name: 'Done' }).click();
  await pressButton(page, 'Filter by assignee');
  await page.getByRole('searchbox').fill('Maya');
  await page.getByRole('dialog').getByRole('button', { name: 'Maya Demir' }).click();
  await captureAfterToast(page, 'Assigned to', 'tasks-filtered');
  await pressButton(page, 'Clear the assignee filter');
  await page.getByRole('radio', { name: 'Open' }).click();
  await pressRow(page, 'Replace barrier lamp');
  await captureAfterToast(page, 'Assigned by', 'task-overdue');
  await pressButton(page, 'Edit task');
  await captureAfterToast(page, 'Due time', 'task-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openWorkSegment(page, 'Inspections');
  await captureAfterToast(page, 'Plant room check', 'plans-manager');
  await pressRow(page, 'Plant room check');
  await pressButton(page, 'Edit plan');
  await captureAfterToast(page, 'Add item', 'plan-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Results' }).click();
  await captureAfterToast(page, 'With failures', 'results');
  await pressRow(page, '2 failed');
  await captureAfterToast(page, 'Boxes are stacked', 'result');
  await pressButton(page, 'Open photo');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'work-result-photo');
});

test("a manager's first task and plan", async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openWorkSegment(page, 'Tasks');
  await pressButton(page, 'Add task');
  await pressButton(page, 'Save');
  await captureAfterToast(page, 'Fill this in.', 'task-form-errors');
  await controlDevice(page, 'setAvailability', 'location', 'denied');
  await pressButton(page, 'Use my location');
  await captureAfterToast(page, 'Allow it in Settings', 'task-form-denied');
  await pressButton(page, 'Back');

  await openWorkSegment(page, 'Inspections');
  await pressButton(page, 'Add plan');
  await pressButton(page, 'Save');
  await captureAfterToast(page, 'Fill this in.', 'plan-form-errors');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Results' }).click();
  await captureAfterToast(page, 'No inspections yet', 'results-empty');
});

test('empty lists, Quick Start and pending records', async ({ company, openApp }) => {
  const page = await openApp(await createEmployee(company));
  await openWorkSegment(page, 'Tasks');
  await captureAfterToast(page, 'No open tasks', 'tasks-empty');
  await pressButton(page, 'Pending records');
  await captureAfterToast(page, 'Everything is sent', 'pending-empty');
  await pressButton(page, 'Back');
  await openWorkSegment(page, 'Inspections');
  await captureAfterToast(page, 'No inspection plans', 'plans-empty');
  await pressRow(page, 'Quick Start');
  await captureAfterToast(page, 'New item', 'quick-empty');
  await addQuickItem(page, 'Gate locks');
  await addQuickItem(page, 'The fence between the loading dock and the railway line is intact');
  await answerItem(page, 'Gate locks', 'N/A');
  await captureAfterToast(page, 'New item', 'quick');
  await pressButton(page, 'Back');

  await finishQuickInspection(page, 'Loading dock');
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await pressButton(page, 'Back');
  await finishQuickInspection(page, 'Bicycle store', new TextEncoder().encode('not an image'));
  await captureAfterToast(page, 'Send without photos', 'result-refused');
  await pressButton(page, 'Back');
  await controlDevice(page, 'setAirplaneMode', true);
  await finishQuickInspection(page, 'Basement level 2');
  await captureAfterToast(page, 'Photo saved on this phone', 'result-unsent');
  await pressButton(page, 'Back');
  await pressRow(page, 'Pending records');
  await captureAfterToast(page, 'Patrols and inspections', 'pending');
});
