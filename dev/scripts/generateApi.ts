/** Writes the OpenAPI file and the app's types. With --check, only fails if either is stale. */
import { readFileSync, writeFileSync } from 'node:fs';

import { exitWithMessage, requireServerPackages, runCommand, runPythonModule } from './commands';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/services/generated/api.ts';
const isCheck = process.argv.includes('--check');

function writeOrCheck(filePath: string, content: string): void {
  if (!isCheck) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    exitWithMessage(`${filePath} is stale: run npm run generate:api`);
  }
}

requireServerPackages();
writeOrCheck(OPENAPI_PATH, runPythonModule('shiftmark.openapi'));
writeOrCheck(
  TYPES_PATH,
  runCommand('npx', [
    'openapi-typescript',
    OPENAPI_PATH,
    '--default-non-nullable=false',
    '--root-types',
    '--root-types-no-schema-prefix',
  ]),
);
