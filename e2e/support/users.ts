import { randomUUID } from 'node:crypto';
import { mkdir, rmdir } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { Account, Role, SetupRequired, SignedIn } from '@/services/generated/api';

import { createApi, getData, type Api } from './api';
import { readCode } from './mail';
import { getStack } from './stack';

/** Someone who is signed in, with an API client that sends their token. */
export interface User extends Account {
  email: string;
  token: string;
  api: Api;
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function buildUser(email: string, { account, token }: SignedIn): User {
  return { ...account, email, token, api: createApi(token) };
}

/** A new code replaces the last one, so workers lock an address while they sign in with it. */
export async function verifyEmail(email: string, role: Role): Promise<SignedIn | SetupRequired> {
  const lockPath = path.join(getStack().runDirectory, `${encodeURIComponent(email)}.lock`);
  await expect(() => mkdir(lockPath)).toPass({ timeout: 30_000 });
  try {
    const api = createApi();
    await getData(api.POST('/auth/code', { body: { email } }));
    const code = await readCode(email);
    return await getData(api.POST('/auth/verify', { body: { email, code, role } }));
  } finally {
    await rmdir(lockPath);
  }
}

/** Signs in a manager or an employee of one company, such as a demo login, through the API. */
export async function signIn(email: string): Promise<User> {
  const result = await verifyEmail(email, 'employee');
  if (result.status !== 'signed_in') throw new Error(`email=${email} is in several companies`);
  return buildUser(email, result);
}
