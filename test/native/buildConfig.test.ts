import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, readText, ROOT } from './support';

const SCRIPT_PATH = path.join(ROOT, 'scripts/native/check-build-config.js');
// The public key is the application server's in RFC 8291, section 5.
const RELEASE_VARIABLES = {
  API_BASE_URL: 'https://parks.example',
  GOOGLE_MAPS_API_KEY: 'example-key',
  VAPID_PUBLIC_KEY:
    'BP4z9KsN6nGRTbVYI_c7VJSPQTBtkgcy27mlmlMoZIIgDll6e3vCYLocInmYWAmS6TlzAC8wEqKK6PBru3jl7A8',
};
const parentDirectory = createTemporaryDirectory();

function formatEnvFile(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

/** Runs the check in a new directory that holds `files`. */
function runCheck(configuration, files, env = {}) {
  const cwd = fs.mkdtempSync(path.join(parentDirectory, 'case-'));
  for (const [name, text] of Object.entries(files)) {
    fs.writeFileSync(path.join(cwd, name), text);
  }
  const { status, stderr } = spawnSync(
    process.execPath,
    [SCRIPT_PATH, configuration],
    { cwd, env, encoding: 'utf8' },
  );
  return { status, stderr };
}

function createFailure(text) {
  return { status: 1, stderr: expect.stringContaining(text) };
}

test('a debug build needs no file', () => {
  expect(runCheck('Debug', {}).status).toBe(0);
});

test('a debug build accepts the example file', () => {
  expect(runCheck('Debug', { '.env': readText('.env.example') }).status).toBe(
    0,
  );
});

test('a release build accepts a complete file named by ENVFILE', () => {
  const files = { 'release.env': formatEnvFile(RELEASE_VARIABLES) };

  expect(runCheck('Release', files, { ENVFILE: 'release.env' }).status).toBe(0);
});

test('a release build needs a file', () => {
  expect(runCheck('Release', {})).toEqual(createFailure('does not exist'));
});

test('a misspelled ENVFILE is refused', () => {
  expect(runCheck('Debug', {}, { ENVFILE: 'relase.env' })).toEqual(
    createFailure('relase.env'),
  );
});

test.each([
  ['API_BASE_URL', 'http://parks.example'],
  ['GOOGLE_MAPS_API_KEY', ''],
  // A private key is 43 characters long.
  ['VAPID_PUBLIC_KEY', 'B'.repeat(43)],
])('a release build refuses %s=%s', (name, value) => {
  const files = {
    '.env': formatEnvFile({ ...RELEASE_VARIABLES, [name]: value }),
  };

  expect(runCheck('Release', files)).toEqual(createFailure(`${name} must be`));
});

test('any other variable is refused by name, without printing its value', () => {
  const result = runCheck('Debug', { '.env': 'SECRET_KEY=do-not-print' });

  expect(result).toEqual(createFailure('SECRET_KEY'));
  expect(result.stderr).not.toContain('do-not-print');
});
