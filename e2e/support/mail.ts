import { expect } from '@playwright/test';

import { getStack } from './stack';

export interface Mail {
  email: string;
  subject: string;
  body: string;
  receivedAt: string;
}

async function listByRecipient<T>(route: string, email: string): Promise<T[]> {
  const query = new URLSearchParams({ email });
  const response = await fetch(`${getStack().devServerUrl}${route}?${query}`);
  return response.json();
}

/** Newest first. */
export function listMail(email: string): Promise<Mail[]> {
  return listByRecipient('/mail', email);
}

/**
 * Returns the newest code, once there is one. If `email` has had a code before, first wait for
 * the screen that asks for the new one.
 */
export async function readCode(email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const [newest] = await listByRecipient<{ code: string }>('/codes', email);
    if (!newest) throw new Error(`No code was mailed to email=${email}`);
    code = newest.code;
  }).toPass({ timeout: 15_000 });
  return code;
}
