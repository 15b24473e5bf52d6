import { expect, type Page, type Route } from '@playwright/test';

import { controlDevice } from './device';
import { captureAtText, captureScreen } from './screenshots';
import { getStack } from './stack';

/** The offline state of a screen, a section and a PDF. */
const OFFLINE_TEXT = /^This will load as soon as|^Needs a connection|^Not on this phone yet/;

export function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500 });
}

/** Captures the screen that `openScreen` shows while loading, failed and offline, then lets it load. */
export async function captureLoadStates(
  page: Page,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  const apiPattern = `${getStack().apiUrl}/**`;
  const skeletons = page.getByRole('progressbar', { name: 'Loading' });
  const retryButtons = page.getByRole('button', { name: 'Retry' });

  const heldRoutes: Route[] = [];
  await page.route(apiPattern, (route) => void heldRoutes.push(route));
  await openScreen();
  await expect(skeletons.first()).toBeVisible();
  await captureScreen(page, `load-${name}-loading`);

  await page.route(apiPattern, failRequest);
  await Promise.all(heldRoutes.map(failRequest));
  await expect(retryButtons.first()).toBeVisible();
  await expect(skeletons).toHaveCount(0);
  await captureScreen(page, `load-${name}-failed`, { anchor: retryButtons.first() });

  await controlDevice(page, 'setAirplaneMode', true);
  await retryButtons.first().click();
  await captureAtText(page, OFFLINE_TEXT, `load-${name}-offline`);

  await page.unroute(apiPattern);
  await controlDevice(page, 'setAirplaneMode', false);
  await expect(retryButtons.or(skeletons)).toHaveCount(0);
}
