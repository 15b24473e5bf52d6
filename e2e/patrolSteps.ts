/** Patrol records through the real API, and the patrol screens as a person uses them. */
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { PatrolRouteCreate, PatrolRouteDetail } from '@/services/generated/api';

import { pressButton } from './setupSteps';
import { controlDevice, expect, getData } from './support';
import type { Company } from './support/company';

export const CHECKPOINTS = [
  { name: 'Main gate', nfcTagId: '04A1A1A1', lat: 52.5281, lng: 13.3655 },
  { name: 'Loading dock', nfcTagId: '04B2B2B2', lat: 52.5299, lng: 13.3661 },
  { name: 'Generator room', nfcTagId: '04C3C3C3', lat: 52.5304, lng: 13.3691 },
];

export function createRoute(
  company: Company,
  fields: Partial<PatrolRouteCreate> = {},
): Promise<PatrolRouteDetail> {
  const body = { id: randomUUID(), name: 'Night perimeter', checkpoints: CHECKPOINTS, ...fields };
  return getData(company.manager.api.POST('/patrol-routes', { body }));
}

/** Passes once the server has this run and no other. */
export async function expectOneCompleteRun(company: Company, employeeId: string): Promise<void> {
  await expect
    .poll(async () => (await getData(company.manager.api.GET('/patrol-runs'))).items)
    .toMatchObject([{ employeeId, status: 'complete', scannedCount: CHECKPOINTS.length }]);
}

export async function openPatrols(page: Page, view?: 'History' | 'Missed'): Promise<void> {
  await page.getByRole('tab', { name: 'Work' }).click();
  await page.getByRole('radio', { name: 'Patrols' }).click();
  if (view) await page.getByRole('radio', { name: view }).click();
}

export async function openRoute(page: Page, name = 'Night perimeter'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${name} \\d+ checkpoints`) }).click();
}

export async function turnOnContinuousScan(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Continuous scan' }).click();
  await expect(page.getByText('Ready. Hold your phone to the next tag.')).toBeVisible();
}

/** Starts the route from the list of routes, in continuous mode. */
export async function startPatrol(page: Page): Promise<void> {
  await openRoute(page);
  await pressButton(page, 'Start patrol');
  await turnOnContinuousScan(page);
}

export async function scanCheckpoints(page: Page, checkpoints = CHECKPOINTS): Promise<void> {
  for (const { name, nfcTagId, lat, lng } of checkpoints) {
    await controlDevice(page, 'setPosition', { lat, lng });
    await controlDevice(page, 'presentTag', nfcTagId);
    await expect(page.getByText(`${name} scanned`)).toBeVisible();
  }
}

export async function finishPatrol(page: Page): Promise<void> {
  await pressButton(page, 'Finish patrol');
  await expect(page.getByText('Patrol complete')).toBeVisible();
  await pressButton(page, 'Done');
}

export async function addCheckpoint(
  page: Page,
  checkpoint: (typeof CHECKPOINTS)[number],
): Promise<void> {
  await pressButton(page, 'Add checkpoint');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Checkpoint name').fill(checkpoint.name);
  await controlDevice(page, 'presentTag', checkpoint.nfcTagId);
  await pressButton(page, 'Scan tag');
  await expect(sheet.getByLabel('NFC tag')).toHaveValue(checkpoint.nfcTagId);
  await sheet.getByLabel('Latitude').fill(`${checkpoint.lat}, ${checkpoint.lng}`);
  await pressButton(page, 'Done');
  await expect(sheet).toBeHidden();
}
