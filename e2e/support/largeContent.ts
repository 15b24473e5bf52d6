import type { Page } from '@playwright/test';

const TEXT_SCALE = 1.3;
const LONG_NAME = 'Alexandra Konstantinopoulou-Fairweather de la Cruz Hernández';
/** Names of two or more words in a JSON body. A single word could also be one of the app's labels. */
const NAME_PATTERN = /"\w*[nN]ame":"([^" ]+ [^"]+)"/g;

const namesByPage = new WeakMap<Page, Set<string>>();

/** Collects the names of people, points and other records that the API sends to `page`. */
export function collectNames(page: Page): void {
  const names = new Set<string>();
  namesByPage.set(page, names);
  page.on('response', async (response) => {
    if (response.headers()['content-type'] !== 'application/json') return;
    // A navigation discards the bodies of earlier responses.
    const body = await response.text().catch(() => '');
    for (const [, name] of body.matchAll(NAME_PATTERN)) if (name) names.add(name);
  });
}

/** Runs in the browser. Returns a function that reverts the changes. */
function enlargeDocument({
  names,
  longName,
  scale,
}: {
  names: string[];
  longName: string;
  scale: number;
}): () => void {
  const reverts: (() => void)[] = [];

  // Icons are hidden text, which a phone does not scale.
  const selector = '[dir]:not([aria-hidden]), [dir] > span, input, textarea, select';
  const elements = [...document.querySelectorAll<HTMLElement>(selector)];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const original = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    reverts.push(() => Object.assign(element.style, original));
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const original = node.data;
    const name = names.find((candidate) => original.includes(candidate));
    if (!name) continue;
    reverts.push(() => (node.data = original));
    node.data = original.replace(name, longName);
  }

  return () => reverts.forEach((revert) => revert());
}

/**
 * Runs `action` while the page has the phone's 1.3× text size and 60-character names. The preview
 * has no such setting, and it ignores `adjustsFontSizeToFit` and the limits on font scaling.
 */
export async function runWithLargeContent(page: Page, action: () => Promise<void>): Promise<void> {
  const names = [...(namesByPage.get(page) ?? [])];
  const options = { names, longName: LONG_NAME, scale: TEXT_SCALE };
  const revertHandle = await page.evaluateHandle(enlargeDocument, options);
  await action();
  await revertHandle.evaluate((revert) => revert());
}
