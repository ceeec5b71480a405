import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** `filePath` is absolute or relative to the repository root. */
export function readText(filePath) {
  return fs.readFileSync(path.resolve(ROOT, filePath), 'utf8');
}

/** Returns the paths of all files under `directory` whose path matches `pattern`. */
export function findFiles(directory, pattern) {
  return fs
    .readdirSync(path.resolve(ROOT, directory), { recursive: true })
    .map(file => path.join(directory, file))
    .filter(file => pattern.test(file))
    .sort();
}

export function runNode(script, args) {
  return execFileSync(process.execPath, [script, ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });
}

/** Creates a directory that is removed after the calling test file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tamarack-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the first capture group of each match of `pattern`. */
export function captureAll(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns the libraries that React Native links on `platform`, by package name. */
export function getLinkedLibraries(platform) {
  const output = runNode('node_modules/react-native/cli.js', ['config']);
  return Object.fromEntries(
    Object.entries(JSON.parse(output).dependencies)
      .map(([name, library]) => [name, library.platforms[platform]])
      .filter(([, configuration]) => configuration),
  );
}
