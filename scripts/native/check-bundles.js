/**
 * Builds both release bundles, compiles them with hermesc, and fails if one
 * holds a module that must not ship. Needs neither platform's SDK.
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

const DEVELOPMENT_PATHS = [
  'dev/',
  'e2e/',
  'editor/',
  'test/',
  'node_modules/leaflet/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
];

const FORBIDDEN_PATHS = {
  android: DEVELOPMENT_PATHS,
  // Not linked on iOS (react-native.config.js), where importing it would throw.
  ios: [
    ...DEVELOPMENT_PATHS,
    'node_modules/react-native-vision-camera-barcode-scanner/',
  ],
};

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: ROOT, stdio: 'inherit' });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    path.join(ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    ...process.argv.slice(2),
  ]);
}

function findForbiddenModules(platform, bundlePath) {
  // Metro writes an index map, with one section per module.
  const { sections } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const modulePaths = sources.map(source =>
    path.relative(ROOT, source).replaceAll(path.sep, '/'),
  );
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  return modulePaths.filter(modulePath =>
    FORBIDDEN_PATHS[platform].some(prefix => modulePath.startsWith(prefix)),
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath) {
  const hermescPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const forbiddenModules = findForbiddenModules(platform, bundlePath);
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The ${platform} release bundle holds:\n${forbiddenModules.join('\n')}`,
    );
  }
  const sizeMb = compileBundle(bundlePath) / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bundles-'));
try {
  checkBundle('android', temporaryDirectory);
  checkBundle('ios', temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
