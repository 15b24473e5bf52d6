/** Exports the phone bundles from the production entry, and fails if they contain a dev/ file. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage } from './commands';
import { CACHE_DIRECTORY, runExpoExport } from './expoExport';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');

function readJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Without this, a change in the format of the paths would make the next check pass silently.
  if (!sources.includes('/index.ts')) {
    exitWithMessage(`The ${platform} source map does not list the production entry /index.ts`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains dev/ files: ${devSources.join(', ')}`);
  }
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
runExpoExport(
  [
    ...['--platform', 'android', '--platform', 'ios', '--output-dir', OUTPUT_DIRECTORY],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--source-maps',
  ],
  { EXPO_PUBLIC_API_URL: 'https://shiftmark.example.com' },
);

const metadata = readJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');
for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  checkBundle(platform, bundle);
}
