import type { Page } from '@playwright/test';

/** Keeps matching requests waiting, to show a progress state, until the result is called. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let releaseRequests = (): void => undefined;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, async (route) => {
    await released;
    await route.continue();
  });
  return releaseRequests;
}
