import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';

import { PYTHON, requireServerPackages } from '../../dev/scripts/commands';
import { CACHE_DIRECTORY, runExpoExport } from '../../dev/scripts/expoExport';
import { setStack } from './stack';

const PREVIOUS_EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, 'web');

/** Each run serves its own copy, so that another run's export cannot change it. */
function exportPreview(outputDirectory: string): void {
  if (process.env.E2E_REUSE_EXPORT === '1' && existsSync(PREVIOUS_EXPORT_DIRECTORY)) {
    cpSync(PREVIOUS_EXPORT_DIRECTORY, outputDirectory, { recursive: true });
    return;
  }
  runExpoExport(['--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  rmSync(PREVIOUS_EXPORT_DIRECTORY, { recursive: true, force: true });
  cpSync(outputDirectory, PREVIOUS_EXPORT_DIRECTORY, { recursive: true });
}

export default async function startStack(): Promise<() => Promise<void>> {
  requireServerPackages();
  const runDirectory = mkdtempSync(path.join(os.tmpdir(), 'shiftmark-e2e-'));
  process.once('exit', () => rmSync(runDirectory, { recursive: true, force: true }));
  const exportDirectory = path.join(runDirectory, 'web');
  exportPreview(exportDirectory);

  const { poetryArguments, ...options } = PYTHON;
  const args = [...poetryArguments, '-m', 'devtools.e2e_stack', exportDirectory];
  // Detached, so that Ctrl-C cannot interrupt it before it has dropped its database.
  const servers = spawn('poetry', args, {
    ...options,
    detached: true,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(servers, 'exit');

  for await (const line of readline.createInterface(servers.stdout)) {
    setStack({ ...JSON.parse(line), runDirectory });
    return async () => {
      servers.stdin.end();
      await exited;
    };
  }
  throw new Error('devtools.e2e_stack exited before it printed its URLs');
}
