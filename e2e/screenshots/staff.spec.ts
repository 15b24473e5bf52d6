import type { Page } from '@playwright/test';

import { openPicker, openStaffTab, pickDateOrTime, pressButton } from '../setupSteps';
import {
  captureAtText,
  controlDevice,
  expect,
  failRequest,
  getLocalTime,
  signIn,
  test,
} from '../support';

const NEXT_WEEK = getLocalTime('Europe/Berlin', 7 * 24 * 60).date;

async function openPerson(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(name));
}

test("a person's page, transfer and exit", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openStaffTab(page);
  await captureAtText(page, 'Amara Diallo', 'staff-filters');
  await openPerson(page, 'Yuki Tanaka');
  await captureAtText(page, 'Record exit', 'person-scheduled');
  await pressButton(page, 'Transfer');
  await pickDateOrTime(page, 'Effective from', NEXT_WEEK);
  await captureAtText(page, 'This replaces', 'transfer-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Cancel transfer');
  await captureAtText(page, 'Cancel this transfer?', 'transfer-cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');

  await openPerson(page, 'Katarzyna Nowak');
  await captureAtText(page, 'Upcoming shifts', 'person-shifts');
  await pressButton(page, 'Show IBAN');
  await captureAtText(page, 'Before: ', 'person-history');
  await pressButton(page, 'Record exit');
  await page.getByLabel('Reason').fill('Moving to Hamburg');
  await captureAtText(page, 'Last working day', 'exit-form');
  await captureAtText(page, 'Shifts after the last day', 'exit-form-lists');
  await pressButton(page, 'Save exit');
  await captureAtText(page, 'Record the exit of', 'exit-confirmation');
});

test("a person's page whose sections fail to load", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openStaffTab(page);
  await page.route(/employeeId=/, failRequest);
  await openPerson(page, 'Ana Popescu');
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureAtText(page, 'Assign asset', 'person-sections-failed');
});

test('former staff and assets', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@example.com'));
  await openStaffTab(page);
  await page.getByRole('radio', { name: 'Former' }).click();
  await pressButton(page, /Tobias Krüger/);
  await captureAtText(page, 'Last day', 'person-exited');
  await pressButton(page, 'Rehire');
  await captureAtText(page, 'First day back', 'rehire-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /Assets handed out/);
  await captureAtText(page, 'Body camera', 'assets');
  await page.getByRole('radio', { name: 'Returned' }).click();
  await captureAtText(page, /Returned \w/, 'assets-returned');
  await page.getByRole('radio', { name: 'With staff' }).click();
  await pressButton(page, /^Body camera/);
  await captureAtText(page, 'Edit asset', 'asset-form-edit');
});

test('assets of a new company', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openStaffTab(page);
  await pressButton(page, /Assets handed out/);
  await captureAtText(page, 'Nothing is handed out', 'assets-empty');
  await pressButton(page, 'Assign an asset');
  await pressButton(page, 'Save');
  await captureAtText(page, 'Fill this in.', 'asset-form-errors');
});

test('assets and the IBAN on Profile', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureAtText(page, 'My assets', 'profile-assets');
  await pressButton(page, /Add your IBAN/);
  await page.getByRole('textbox', { name: 'IBAN' }).fill('DE89 3704 0044 0532 0130');
  await pressButton(page, 'Save');
  await captureAtText(page, 'has 22 characters', 'iban-invalid');
  await controlDevice(page, 'setAirplaneMode', true);
  await page.getByRole('textbox', { name: 'IBAN' }).fill('DE89 3704 0044 0532 0130 00');
  await pressButton(page, 'Save');
  await captureAtText(page, 'Needs a connection.', 'iban-offline');
});

test('company settings', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await pressButton(page, 'Open profile');
  await pressButton(page, /^Company settings/);
  await openPicker(page, 'Time zone');
  await page.getByRole('searchbox').fill('Lisbon');
  await pressButton(page, /Lisbon/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureAtText(page, 'keep their clock times', 'company-settings');
});
