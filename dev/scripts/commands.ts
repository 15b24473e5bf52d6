import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/server');

/** Starts Python in dev/server, where it does not read the real settings in server/.env. */
export const PYTHON = {
  poetryArguments: ['--project', '../../server', 'run', 'python'],
  cwd: DEV_SERVER_DIRECTORY,
  env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY, PYTHONUNBUFFERED: '1' },
};

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the standard output. If the command fails, prints it and exits with the same status. */
export function runCommand(command: string, args: string[], options?: SpawnSyncOptions): string {
  const result = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
    ...options,
    encoding: 'utf8',
  });
  if (result.error) throw result.error;
  if (result.status !== 0) {
    process.stderr.write(result.stdout);
    process.exit(result.status ?? 1);
  }
  return result.stdout;
}

export function runPythonModule(moduleName: string): string {
  const { poetryArguments, ...options } = PYTHON;
  return runCommand('poetry', [...poetryArguments, '-m', moduleName], options);
}

export function requireServerPackages(): void {
  const { poetryArguments, ...options } = PYTHON;
  const result = spawnSync('poetry', [...poetryArguments, '-c', 'import aiosmtpd'], options);
  if (result.error) exitWithMessage('Install Poetry 2.2 or newer: pipx install poetry');
  if (result.status !== 0)
    exitWithMessage("Install the server's packages: poetry -C server install");
}
