import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

import { SetupError } from './errors';
import {
  getEnvironment,
  getPushKeyDirectory,
  ROOT_DIRECTORY,
  type Stack,
} from './stack';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Runs a program of the server's virtual environment with the settings of `stack`. */
export function runPoetry(
  stack: Stack,
  args: string[],
  options: SpawnSyncOptions = {},
) {
  return spawnSync('poetry', ['--project', SERVER_DIRECTORY, 'run', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...getEnvironment(stack) },
    stdio: 'inherit',
    ...options,
  });
}

export function checkServerPackages(stack: Stack) {
  // Poetry installs the project itself after all of its dependencies.
  const script = 'from importlib.metadata import version; version("tamarack")';
  const { error, status } = runPoetry(stack, ['python', '-c', script], {
    stdio: 'ignore',
  });
  if (error) {
    throw new SetupError(
      'Cannot run `poetry`. Install Poetry 2, then run `poetry -C server install`.',
    );
  }
  if (status !== 0) {
    throw new SetupError(
      "The server's packages are not installed. Run `poetry -C server install`.",
    );
  }
}

/** Runs a Python module of dev/, and throws its error output if it fails. */
function runModule(stack: Stack, moduleName: string, args: string[]) {
  const { status, stderr } = runPoetry(
    stack,
    ['python', '-m', moduleName, ...args],
    { stdio: ['ignore', 'inherit', 'pipe'] },
  );
  if (status !== 0) {
    throw new SetupError(String(stderr).trim());
  }
}

export function runDatabaseCommand(stack: Stack, ...args: string[]) {
  runModule(stack, 'dev.stack.database', args);
}

/** Creates whatever the server's services need and do not have yet. */
export function prepareServer(stack: Stack) {
  runDatabaseCommand(stack, 'setup', '--sample');
  runModule(stack, 'dev.push.keys', [getPushKeyDirectory(stack)]);
}
