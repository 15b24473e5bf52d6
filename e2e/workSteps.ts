import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type {
  InspectionDetail,
  InspectionPlanCreate,
  InspectionPlanDetail,
} from '@/services/generated/api';

import { ROOT_DIRECTORY } from '../dev/scripts/commands';
import { pressButton } from './setupSteps';
import { expect, getData, presentFile } from './support';
import type { User } from './support/users';

const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'assets', 'icon.png');

export const PLAN_NAME = 'Fire safety round';
export const EXITS_ITEM = 'Escape routes are clear';
export const SIGNS_ITEM = 'Exit signs are lit';

export function createPlan(
  manager: User,
  fields: Partial<InspectionPlanCreate> = {},
): Promise<InspectionPlanDetail> {
  const body = { id: randomUUID(), name: PLAN_NAME, items: [EXITS_ITEM, SIGNS_ITEM], ...fields };
  return getData(manager.api.POST('/inspection-plans', { body }));
}

export async function listInspections({ api }: User): Promise<InspectionDetail[]> {
  const { items } = await getData(api.GET('/inspections'));
  return Promise.all(
    items.map(({ id }) => getData(api.GET('/inspections/{id}', { params: { path: { id } } }))),
  );
}

export async function openWorkSegment(page: Page, name: 'Tasks' | 'Inspections'): Promise<void> {
  await page.getByRole('tab', { name: 'Work' }).click();
  await page.getByRole('radio', { name }).click();
}

export async function addQuickItem(page: Page, label: string): Promise<void> {
  await page.getByLabel('New item').fill(label);
  await pressButton(page, 'Add item');
}

export function answerItem(page: Page, label: string, result: string): Promise<void> {
  const group = page.getByRole('radiogroup', { name: `Result of ${label}` });
  return group.getByRole('radio', { name: result }).click();
}

/** Attaches `content`, by default a valid image, to the only item that shows its details. */
export async function attachPhoto(page: Page, content?: Uint8Array): Promise<void> {
  await presentFile(page, {
    name: 'photo.png',
    type: 'image/png',
    content: content ?? (await readFile(IMAGE_PATH)),
  });
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Photo attached')).toBeVisible();
}
