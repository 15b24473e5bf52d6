import type { Page } from '@playwright/test';

import type { FakeDeviceControls } from '../../dev/fakes/device';

declare const shiftmarkDev: FakeDeviceControls;

type ControlName = {
  [Name in keyof FakeDeviceControls]: FakeDeviceControls[Name] extends CallableFunction
    ? Name
    : never;
}[keyof FakeDeviceControls];

/** Calls a control of the page's fake device: `controlDevice(page, 'presentTag', '04A1B2C3')`. */
export async function controlDevice<Name extends Exclude<ControlName, 'presentFile'>>(
  page: Page,
  name: Name,
  ...args: Parameters<FakeDeviceControls[Name]>
): Promise<void> {
  const call: { name: ControlName; args: unknown[] } = { name, args };
  await page.evaluate(
    ({ name, args }) => Reflect.apply(shiftmarkDev[name], shiftmarkDev, args),
    call,
  );
}

/** Makes the file the result of the next photo or document picker. */
export async function presentFile(
  page: Page,
  file: { name: string; type: string; content: Uint8Array },
): Promise<void> {
  await page.evaluate(
    ({ name, type, content }) =>
      shiftmarkDev.presentFile(new File([new Uint8Array(content)], name, { type })),
    // A Buffer has the type of a Uint8Array, but would reach the page as a plain object.
    { ...file, content: new Uint8Array(file.content) },
  );
}
