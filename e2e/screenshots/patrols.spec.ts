import type { Page } from '@playwright/test';

import {
  addCheckpoint,
  CHECKPOINTS,
  createRoute,
  openPatrols,
  openRoute,
  scanCheckpoints,
  turnOnContinuousScan,
} from '../patrolSteps';
import { pressButton } from '../setupSteps';
import { captureScreen, controlDevice, createEmployee, expect, signIn, test } from '../support';

const FURTHER_CHECKPOINTS = [
  { name: 'East stairwell', nfcTagId: '04D4D4D4', lat: 52.529, lng: 13.371 },
  { name: 'Roof access', nfcTagId: '04E5E5E5', lat: 52.5299, lng: 13.3738 },
  { name: 'Fuel store', nfcTagId: '04F6F6F6', lat: 52.528, lng: 13.3742 },
];

async function captureWhenShown(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `patrols-${name}`);
}

test("a guard's run", async ({ company, openApp }) => {
  await createRoute(company, { checkpoints: [...CHECKPOINTS, ...FURTHER_CHECKPOINTS] });
  const page = await openApp(await createEmployee(company));
  await openPatrols(page);
  await openRoute(page);
  await pressButton(page, 'Start patrol');
  await captureWhenShown(page, 'Synced', 'run-started');
  await controlDevice(page, 'setAirplaneMode', true);
  await turnOnContinuousScan(page);
  await scanCheckpoints(page);
  await expect(page.getByText('Generator room scanned')).toBeHidden();
  await captureWhenShown(page, '3 of 6 checkpoints', 'run-offline');
  await pressButton(page, "Can't scan East stairwell");
  await page.getByRole('radio', { name: 'Area locked or blocked' }).click();
  await captureWhenShown(page, 'Mark as unverified', 'run-skip');
  await pressButton(page, 'Mark as unverified');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Resume', 'routes-in-progress');
  await controlDevice(page, 'setAvailability', 'nfcReader', 'disabled');
  await pressButton(page, 'Resume');
  await captureWhenShown(page, /NFC is switched off/, 'run-nfc-off');
  await pressButton(page, 'Finish patrol');
  await captureWhenShown(page, 'Finish anyway', 'run-finish-early');
  await pressButton(page, 'Finish anyway');
  await captureWhenShown(page, 'Patrol incomplete', 'run-summary');
});

test("a manager's first route", async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openPatrols(page, 'History');
  await captureWhenShown(page, 'No patrols yet', 'history-empty');
  await page.getByRole('radio', { name: 'Routes' }).click();
  await captureWhenShown(page, 'No patrol routes yet', 'routes-empty');
  await pressButton(page, 'Add route');
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Add at least one checkpoint.', 'form-errors');
  await page.getByLabel('Name', { exact: true }).fill('Night perimeter');
  for (const checkpoint of CHECKPOINTS) await addCheckpoint(page, checkpoint);
  await captureWhenShown(page, 'Checkpoints', 'form');
  await page.getByRole('switch', { name: 'On a schedule' }).click();
  await pressButton(page, 'Add start time');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWhenShown(page, /A patrol that nobody starts/, 'form-schedule');
  await pressButton(page, /^2 Loading dock/);
  await captureWhenShown(page, 'Edit checkpoint', 'form-checkpoint');
});

test("the demo manager's patrols", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await captureWhenShown(page, /^Start by/, 'home');
  await openPatrols(page);
  await captureWhenShown(page, 'All routes', 'routes');
  await openRoute(page);
  await captureWhenShown(page, 'Client report', 'route');
  await pressButton(page, /Client report/);
  await captureWhenShown(page, 'Share PDF', 'report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'History' }).click();
  await captureWhenShown(page, 'In progress', 'history');
  await pressButton(page, /In progress/);
  await captureWhenShown(page, /^Last update/, 'detail-in-progress');
  await pressButton(page, 'Back');
  await pressButton(page, 'Filter patrols');
  await page.getByRole('radio', { name: 'Incomplete' }).click();
  await captureWhenShown(page, 'Show patrols', 'filters');
  await pressButton(page, 'Show patrols');
  await page
    .getByRole('button', { name: /Incomplete$/ })
    .first()
    .click();
  await captureWhenShown(page, /^Dotted/, 'detail-incomplete');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Missed' }).click();
  await captureWhenShown(page, /^\d\d:00 – \d\d:00$/, 'missed');
  await pressButton(page, /^Night perimeter/);
  await captureWhenShown(page, /^Nobody started/, 'missed-detail');
});
