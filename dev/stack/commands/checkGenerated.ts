// npm run check:generated: fails if the API description, its types or the migrations are stale.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { runScript, SetupError } from '../errors';
import { runDatabaseCommand, runPoetry } from '../python';
import { DEVELOPMENT_STACK, getSiblingDatabaseUrl } from '../stack';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/schema.ts'];

function checkApiFiles() {
  const previousTexts = GENERATED_PATHS.map(path => readFileSync(path, 'utf8'));
  execSync('npm run --silent generate:api', { stdio: 'inherit' });
  const stalePaths = GENERATED_PATHS.filter(
    (path, index) => readFileSync(path, 'utf8') !== previousTexts[index],
  );
  if (stalePaths.length > 0) {
    throw new SetupError(
      `Out of date: ${stalePaths.join(', ')}. Commit the regenerated files.`,
    );
  }
}

function checkMigrations() {
  const databaseUrl = getSiblingDatabaseUrl(`tamarack_check_${process.pid}`);
  const stack = { ...DEVELOPMENT_STACK, databaseUrl };
  try {
    runDatabaseCommand(stack, 'setup');
    if (
      runPoetry(stack, ['alembic', 'check'], { cwd: 'server' }).status !== 0
    ) {
      throw new SetupError('server/migrations does not match the models.');
    }
  } finally {
    runDatabaseCommand(stack, 'drop');
  }
}

runScript(() => {
  checkApiFiles();
  checkMigrations();
});
