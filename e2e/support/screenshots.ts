import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/commands';
import { checkAccessibility } from './accessibility';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** A spinner never stops moving, so the last attempt is accepted as it is. */
const MAX_ATTEMPTS = 8;

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Saves and checks screenshots/<name>-<width>-dark.png and -light.png, and leaves the page light. */
export async function captureScreen(
  page: Page,
  name: string,
  { isClockPaused = false } = {},
): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${page.viewportSize()?.width}-${colorScheme}.png`;
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await takeStableScreenshot(page));
    // axe-core waits on timers.
    if (!isClockPaused) await checkAccessibility(page, fileName);
  }
}

/** Waits for `text` on the topmost screen or sheet, scrolls it into view and captures the screen. */
export async function captureAtText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  // A render can replace the element between its lookup and the scroll.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass({ timeout: 15_000 });
  await captureScreen(page, name);
}
