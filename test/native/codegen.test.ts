import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  captureAll,
  createTemporaryDirectory,
  findFiles,
  readText,
  runNode,
} from './support';

const MODULES = [
  {
    name: 'TamarackBrightness',
    kotlinClass: 'BrightnessModule',
    methodCount: 2,
  },
  { name: 'TamarackPush', kotlinClass: 'PushModule', methodCount: 2 },
];
const JAVA_PACKAGE = codegenConfig.android.javaPackageName;
const outputDirectory = createTemporaryDirectory();

// These are the scripts that Gradle runs. `react-native codegen` ignores
// `javaPackageName`.
beforeAll(() => {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runNode(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    [schemaPath, codegenConfig.jsSrcsDir],
  );
  for (const platform of ['android', 'ios']) {
    runNode('node_modules/react-native/scripts/generate-specs-cli.js', [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${path.join(outputDirectory, platform)}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${JAVA_PACKAGE}`,
    ]);
  }
});

/** Reads the first file named `fileName`, collapsing its whitespace. */
function readSource(directory, fileName) {
  const [file] = findFiles(directory, new RegExp(`/${fileName}$`));
  return readText(file).replace(/\s+/g, ' ');
}

/** Converts `run(String key, Promise promise)` to `run(key: String, promise: Promise)`. */
function convertSignatureToKotlin(javaSignature) {
  return javaSignature.replace(/(\w+) (\w+)/g, '$2: $1');
}

describe.each(MODULES)('$name', ({ name, kotlinClass, methodCount }) => {
  const specName = `Native${name}Spec`;
  const objectiveCClass = codegenConfig.ios.modulesProvider[name];
  const kotlinSource = readSource('android/app/src', `${kotlinClass}.kt`);
  const objectiveCSource = readSource('ios/Tamarack', `${objectiveCClass}.mm`);

  test('Kotlin overrides each generated method', () => {
    const javaSpec = readSource(outputDirectory, `${specName}.java`);
    const signatures = captureAll(javaSpec, /abstract void (.+?);/g);

    expect(signatures).toHaveLength(methodCount);
    for (const signature of signatures.map(convertSignatureToKotlin)) {
      expect(kotlinSource).toContain(`override fun ${signature}`);
    }
  });

  test('Kotlin imports the generated class', () => {
    expect(kotlinSource).toContain(`import ${JAVA_PACKAGE}.${specName} `);
  });

  test('the Android package creates the module', () => {
    expect(readSource('android/app/src', 'TamarackPackage.kt')).toContain(
      `${specName}.NAME -> ${kotlinClass}(`,
    );
  });

  test('Objective-C implements each generated method', () => {
    const header = readSource(
      `${outputDirectory}/ios`,
      `${codegenConfig.name}.h`,
    );
    const [protocol] = header.match(
      new RegExp(`@protocol ${specName} .+?@end`),
    );
    const signatures = captureAll(protocol, /(- \(.+?);/g);

    expect(signatures).toHaveLength(methodCount);
    for (const signature of signatures) {
      expect(objectiveCSource).toContain(`${signature} {`);
    }
  });

  test('the iOS provider class returns the generated binding', () => {
    expect(objectiveCSource).toContain(`@implementation ${objectiveCClass} `);
    expect(objectiveCSource).toContain(`facebook::react::${specName}JSI`);
  });
});

test.each([
  ['android/app/src', 'PushModule.kt'],
  ['ios/Tamarack', 'TMKPushModule.mm'],
])('%s emits exactly the generated push events', (directory, fileName) => {
  const emitterPattern = /(emitOn\w+)/g;
  const javaSpec = readSource(outputDirectory, 'NativeTamarackPushSpec.java');

  expect(captureAll(readSource(directory, fileName), emitterPattern)).toEqual(
    captureAll(javaSpec, emitterPattern),
  );
});
