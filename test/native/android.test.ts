import { XMLParser, XMLValidator } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import {
  captureAll,
  findFiles,
  getLinkedLibraries,
  readText,
  ROOT,
} from './support';

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/app/tamarack/guide`;
const XML_FILES = findFiles(MAIN, /\.xml$/);
const KOTLIN_FILES = findFiles(MAIN, /\.kt$/);

/** Every element becomes an array, and attributes lose their namespace. */
function parseManifest(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(filePath)).manifest[0];
}

/** Returns `type/name` for each resource of the app. */
function getDefinedResources() {
  const valueResources = findFiles(MAIN, /values.*\.xml$/).flatMap(file =>
    [...readText(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  );
  const fileResources = findFiles(`${MAIN}/res`, /\.(png|xml)$/).map(file => {
    const { dir, name } = path.parse(file);
    return `${path.basename(dir).split('-')[0]}/${name}`;
  });
  return [...valueResources, ...fileResources];
}

const manifest = parseManifest(`${MAIN}/AndroidManifest.xml`);
const [application] = manifest.application;

test.each(XML_FILES)('%s is well-formed', file => {
  expect(XMLValidator.validate(readText(file))).toBe(true);
});

test('every referenced resource is defined', () => {
  const xmlReferences = XML_FILES.flatMap(file =>
    captureAll(readText(file), /[">]@(\w+\/\w+)/g),
  );
  const kotlinReferences = KOTLIN_FILES.flatMap(file =>
    captureAll(readText(file), /\bR\.(\w+\.\w+)/g),
  ).map(reference => reference.replace('.', '/'));
  // AppCompat defines the resources that start with abc_.
  const references = [...xmlReferences, ...kotlinReferences].filter(
    reference => !reference.includes('/abc_'),
  );

  expect(getDefinedResources()).toEqual(expect.arrayContaining(references));
});

test('every class that the manifest names exists', () => {
  const components = [
    application,
    ...application.activity,
    ...application.service,
  ];
  const expectedFiles = components.map(
    ({ name }) => `${SOURCES}${name.replaceAll('.', '/')}.kt`,
  );

  expect(KOTLIN_FILES).toEqual(expect.arrayContaining(expectedFiles));
});

test('the app and its npm libraries request only the permissions in use', () => {
  const libraryManifests = Object.values(getLinkedLibraries('android'))
    .map(library =>
      path.join(library.sourceDir, 'src/main/AndroidManifest.xml'),
    )
    .filter(fs.existsSync)
    .map(parseManifest);
  const entries = [manifest, ...libraryManifests].flatMap(
    each => each['uses-permission'] ?? [],
  );
  const names = new Set(entries.map(entry => entry.name));
  entries
    .filter(entry => entry.node === 'remove')
    .forEach(entry => names.delete(entry.name));

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

// When the library stops making the call, remove the flag and this test.
test('the deprecated call in the map library is not a compile error', () => {
  const generatedSource = readText(
    'node_modules/react-native-maps/android/src/main/jni/RNMapsSpecs-generated.cpp',
  );

  expect(generatedSource).toContain('count, cachedMethodId)');
  expect(readText('android/app/build.gradle')).toContain(
    'cppFlags "-Wno-error=deprecated-declarations"',
  );
});

test('backup is off', () => {
  expect(application.allowBackup).toBe('false');
});

test('the build type decides whether cleartext HTTP is allowed', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('the activity opens tamarack:// links', () => {
  expect(application.activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({ data: [{ scheme: 'tamarack' }] }),
  );
});

test('other apps cannot reach the push service', () => {
  expect(application.service[0].exported).toBe('false');
});

test('the activity starts the component that index.js registers', () => {
  expect(readText(`${SOURCES}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test.each(findFiles('src/assets/fonts', /\.ttf$/))(
  'the assets hold a copy of %s',
  file => {
    const copyPath = path.join(ROOT, MAIN, 'assets/fonts', path.basename(file));

    expect(
      fs.readFileSync(copyPath).equals(fs.readFileSync(path.join(ROOT, file))),
    ).toBe(true);
  },
);
