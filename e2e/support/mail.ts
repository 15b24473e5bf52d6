import { expect } from '@playwright/test';

import { getStack } from './stack';

/** Newest first. */
async function listCodes(email: string): Promise<{ code: string }[]> {
  const response = await fetch(
    `${getStack().devServerUrl}/codes?${new URLSearchParams({ email })}`,
  );
  return response.json();
}

/**
 * Returns the newest code, once there is one. If `email` has had a code before, first wait for
 * the screen that asks for the new one.
 */
export async function readCode(email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const [newest] = await listCodes(email);
    if (!newest) throw new Error(`No code was mailed to email=${email}`);
    code = newest.code;
  }).toPass({ timeout: 15_000 });
  return code;
}
