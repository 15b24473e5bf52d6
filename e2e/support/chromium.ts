import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage } from '../../dev/scripts/commands';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates: string[] = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  return (
    candidates.find((candidate) => existsSync(candidate)) ??
    exitWithMessage('Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.')
  );
}
