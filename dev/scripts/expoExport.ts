import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EXPO_ENV, ROOT_DIRECTORY, runCommand } from './commands';

const checkoutHash = createHash('sha256').update(ROOT_DIRECTORY).digest('hex').slice(0, 12);

/** Belongs to this checkout, and lies outside the tree that a running Metro watches. */
export const CACHE_DIRECTORY = path.join(os.tmpdir(), `shiftmark-${checkoutHash}`);

/**
 * Metro keeps its cache in TMPDIR, and the cached modules contain inlined EXPO_PUBLIC_ values. A
 * separate cache keeps these exports' values out of other checkouts and of release builds.
 */
export function runExpoExport(args: string[], env: Record<string, string> = {}): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runCommand('npx', ['expo', 'export', ...args], {
    env: { ...process.env, ...EXPO_ENV, EXPO_NO_DOTENV: '1', TMPDIR: CACHE_DIRECTORY, ...env },
  });
}
