import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe | undefined;

/** The rules that carry over to a phone: every control has a name, and text has contrast. */
const RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'role-img-alt',
  'select-name',
];

/** Fails the test at its end, so that the remaining screens are still checked. */
export async function checkAccessibility(page: Page, screenName: string): Promise<void> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const results = await page.evaluate((runOnly) => axe?.run({ runOnly }), RULES);
  const violations = results?.violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`),
  );
  expect.soft(violations, `accessibility of ${screenName}`).toEqual([]);
}
