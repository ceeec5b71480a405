// Collects the license of everything that ships in the app.
const fs = require('node:fs');
const path = require('node:path');
const UNLISTED_LIBRARIES = require('./unlisted');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const LICENSE_FILE_NAME = /^(mit-)?licen[cs]e/i;

/** Production dependencies that run only at build time or only under Node. */
const UNSHIPPED_PACKAGES = [
  /^@(babel|expo|jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(hermes-compiler|react-devtools-core|type-fest|yargs|pngjs)$/,
  /^(convert-source-map|flow-parser|metro-source-map|tinyglobby)$/,
  /^(follow-redirects|form-data|https-proxy-agent|ws)$/,
];

/** Its dependencies all belong to its command-line asset generator. */
const PACKAGE_WITH_UNSHIPPED_DEPENDENCIES = 'react-native-bootsplash';

/** Babel and Metro insert these into the bundle. */
const INSERTED_PACKAGES = ['@babel/runtime', 'metro-runtime'];

function readManifest(directory) {
  return JSON.parse(fs.readFileSync(path.join(directory, 'package.json')));
}

/** Joins the lines of each paragraph, so that a narrow screen can wrap them. */
function readParagraphs(filePath) {
  return fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Node's lookup, which `require.resolve` refuses for some `exports` maps. */
function findPackageDirectory(name, parentDirectory) {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (fs.existsSync(directory)) {
    return directory;
  }
  if (parentDirectory === PROJECT_DIRECTORY) {
    throw new Error(`Package "${name}" is not installed`);
  }
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function listShippedDependencies(directory) {
  const { name, dependencies = {} } = readManifest(directory);
  if (name === PACKAGE_WITH_UNSHIPPED_DEPENDENCIES) {
    return [];
  }
  return Object.keys(dependencies)
    .filter(other => !UNSHIPPED_PACKAGES.some(pattern => pattern.test(other)))
    .map(other => findPackageDirectory(other, directory));
}

function listShippedPackages() {
  const directories = new Set([
    ...listShippedDependencies(PROJECT_DIRECTORY),
    ...INSERTED_PACKAGES.map(name =>
      findPackageDirectory(name, PROJECT_DIRECTORY),
    ),
  ]);
  // Iteration also visits the entries that it adds.
  for (const directory of directories) {
    listShippedDependencies(directory).forEach(other => directories.add(other));
  }
  return [...directories];
}

function readPackageNotice(directory) {
  const { name, license } = readManifest(directory);
  const fileName = fs
    .readdirSync(directory)
    .sort()
    .find(candidate => LICENSE_FILE_NAME.test(candidate));
  if (fileName) {
    const text = readParagraphs(path.join(directory, fileName));
    return { name, license, text };
  }
  if (!license) {
    throw new Error(`Package "${name}" has no license field or file`);
  }
  return { name, license, url: `https://spdx.org/licenses/${license}.html` };
}

function readUnlistedNotice({ file, ...notice }) {
  return file
    ? { ...notice, text: readParagraphs(path.join(__dirname, file)) }
    : notice;
}

/** Returns the notices sorted by name, with one for all versions of a package. */
function collectLicenses() {
  const notices = [
    ...listShippedPackages().map(readPackageNotice),
    ...UNLISTED_LIBRARIES.map(readUnlistedNotice),
  ];
  const noticesByName = new Map(notices.map(notice => [notice.name, notice]));
  const { compare } = new Intl.Collator('en', { ignorePunctuation: true });
  return [...noticesByName.values()].sort((first, second) =>
    compare(first.name, second.name),
  );
}

module.exports = { collectLicenses };
