import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/commands';
import { checkAccessibility } from './accessibility';
import { runWithLargeContent } from './largeContent';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** A spinner never stops moving, so the last attempt is accepted as it is. */
const MAX_ATTEMPTS = 6;

const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

/** The last one is what the test continues with. */
const DISPLAYS = [
  { suffix: '320-large', viewport: SMALL_VIEWPORT, colorScheme: 'light', hasLargeContent: true },
  { suffix: '320-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark', hasLargeContent: false },
  { suffix: '430-dark', viewport: LARGE_VIEWPORT, colorScheme: 'dark', hasLargeContent: false },
  { suffix: '390-light', viewport: DEFAULT_VIEWPORT, colorScheme: 'light', hasLargeContent: false },
] as const;

interface CaptureOptions {
  /** Scrolled into view on each display. */
  anchor?: Locator;
  isClockPaused?: boolean;
}

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Runs in the browser. Returns a function that restores the current scroll offsets. */
function saveScrollOffsets(): () => void {
  const offsets = [...document.querySelectorAll('div')].map((element) => ({
    element,
    top: element.scrollTop,
  }));
  return () => offsets.forEach(({ element, top }) => (element.scrollTop = top));
}

/** Saves screenshots/<name>-<suffix>.png for each display, and checks both color schemes. */
export async function captureScreen(
  page: Page,
  name: string,
  { anchor, isClockPaused = false }: CaptureOptions = {},
): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const restoreHandle = await page.evaluateHandle(saveScrollOffsets);
  for (const { suffix, viewport, colorScheme, hasLargeContent } of DISPLAYS) {
    const fileName = `${name}-${suffix}.png`;
    const saveScreenshot = async (): Promise<void> => {
      await restoreHandle.evaluate((restoreScrollOffsets) => restoreScrollOffsets());
      await anchor?.evaluateAll(([element]) => element?.scrollIntoView({ block: 'nearest' }));
      await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await takeStableScreenshot(page));
    };
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    if (hasLargeContent) {
      // The app first has to render its layout for the new width.
      await takeStableScreenshot(page);
      await runWithLargeContent(page, saveScreenshot);
    } else {
      await saveScreenshot();
    }
    // axe-core waits on timers.
    if (viewport !== SMALL_VIEWPORT && !isClockPaused) await checkAccessibility(page, fileName);
  }
}

/** Waits for `text` on the topmost screen or sheet, scrolls it into view and captures the screen. */
export async function captureAtText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  const anchor = page.getByText(text).filter({ visible: true }).last();
  // A render can replace the element between its lookup and the scroll.
  await expect(() => anchor.scrollIntoViewIfNeeded()).toPass({ timeout: 15_000 });
  await captureScreen(page, name, { anchor });
}
