/** Starts the servers and the browser preview. With --phone, Metro serves the production entry. */
import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import {
  DEV_SERVER_DIRECTORY,
  EXPO_ENV,
  exitWithMessage,
  PYTHON,
  requireServerPackages,
  runPythonModule,
} from './commands';
import { requireFreePort, requireLanAddress } from './network';

const JWT_SECRET_PATH = path.join(DEV_SERVER_DIRECTORY, '.jwt-secret');
const isPhone = process.argv.includes('--phone');

interface Ports {
  app: number;
  api: number;
  devServer: number;
  smtp: number;
}

/** The secret is kept between starts, so that a restart signs nobody out. */
function loadJwtSecret(): string {
  if (!existsSync(JWT_SECRET_PATH)) {
    writeFileSync(JWT_SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(JWT_SECRET_PATH, 'utf8');
}

/** In a development bundle, Expo prefers a value in .env to the one in the environment. */
function rejectConflictingApiUrl(apiUrl: string): void {
  if (!existsSync('.env')) return;
  const { EXPO_PUBLIC_API_URL: fileUrl = apiUrl } = parseEnv(
    readFileSync('.env', 'utf8'),
  ) as NodeJS.Dict<string>;
  if (fileUrl !== apiUrl) {
    exitWithMessage(
      `Move EXPO_PUBLIC_API_URL from .env to .env.production: it overrides ${apiUrl}`,
    );
  }
}

function buildServerCommands(ports: Ports, databaseUrl: string): ConcurrentlyCommandInput[] {
  const env = {
    ...PYTHON.env,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: loadJwtSecret(),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: ports.smtp,
    SMTP_SECURITY: 'none',
    SMTP_SENDER: 'Shiftmark <no-reply@example.com>',
    CORS_ORIGINS: JSON.stringify([
      `http://localhost:${ports.app}`,
      `http://127.0.0.1:${ports.app}`,
    ]),
    DEV_SERVER_PORT: ports.devServer,
  };
  const modules = {
    api:
      `uvicorn shiftmark.main:create_app --factory --port ${ports.api} --log-level warning ` +
      `--host ${isPhone ? '0.0.0.0' : '127.0.0.1'} --reload --reload-dir ../../server/shiftmark`,
    worker: 'celery --quiet --app shiftmark.worker worker --beat --concurrency 1',
    mail: 'devtools.serve',
  };
  return Object.entries(modules).map(([name, module]) => ({
    name,
    command: `poetry ${PYTHON.poetryArguments.join(' ')} -m ${module}`,
    cwd: PYTHON.cwd,
    env,
  }));
}

function buildAppCommand(ports: Ports, host: string): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `expo start ${isPhone ? '--dev-client' : 'dev --web --localhost'} --port ${ports.app}`,
    env: {
      ...EXPO_ENV,
      // Metro cannot serve a lazy bundle from outside dev/, such as the preview's PDF renderer.
      EXPO_NO_METRO_LAZY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_API_URL: `http://${host}:${ports.api}`,
      EXPO_PUBLIC_DEV_SERVER_URL: `http://127.0.0.1:${ports.devServer}`,
    },
  };
}

async function startDev(): Promise<void> {
  requireServerPackages();
  const host = isPhone ? requireLanAddress() : 'localhost';
  const ports: Ports = {
    app: await requireFreePort('APP_PORT', 8081),
    api: await requireFreePort('API_PORT', 8000),
    devServer: await requireFreePort('DEV_SERVER_PORT', 8001),
    smtp: await requireFreePort('SMTP_PORT', 2525),
  };
  if (isPhone) rejectConflictingApiUrl(`http://${host}:${ports.api}`);
  console.log('Migrating the database and adding the demo companies…');
  const databaseUrl = runPythonModule('devtools.database').trim();

  console.log(
    `Open http://${host}:${ports.app} in ${isPhone ? 'the development build' : 'a browser'}.`,
  );
  console.log('Sign-in codes are printed here, and dev/README.md lists the logins. Ctrl-C stops.');
  const { result } = concurrently(
    [...buildServerCommands(ports, databaseUrl), buildAppCommand(ports, host)],
    {
      prefixColors: ['auto'],
      padPrefix: true,
      killOthersOn: ['failure'],
      killTimeout: 10_000,
    },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

void startDev();
