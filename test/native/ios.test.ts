import { XMLValidator } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';
import appManifest from '../../app.json';
import { version as packageVersion } from '../../package.json';
import { captureAll, findFiles, readText, ROOT } from './support';

const PROJECT_PATH = 'ios/Tamarack.xcodeproj/project.pbxproj';
const FONT_FILES = findFiles('src/assets/fonts', /\.ttf$/);
const { objects } = parse(readText(PROJECT_PATH));
const infoPlist = parse(readText('ios/Tamarack/Info.plist'));

function findObject(isa) {
  return Object.values(objects).find(object => object.isa === isa);
}

/** Returns the repository paths of the files in a build phase. */
function getPhaseFiles(isa) {
  return findObject(isa)
    .files.map(id => path.join('ios', objects[objects[id].fileRef].path))
    .sort();
}

function getBuildSettings(configurationName) {
  const list = objects[findObject('PBXNativeTarget').buildConfigurationList];
  return list.buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === configurationName)
    .buildSettings;
}

function findMissingFiles(directory, files) {
  return files.filter(file => !fs.existsSync(path.join(ROOT, directory, file)));
}

test('the project refers only to objects that it defines', () => {
  const ids = captureAll(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/g);

  expect(ids.filter(id => !(id in objects))).toEqual([]);
});

test('the project compiles every source file', () => {
  expect(getPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    findFiles('ios/Tamarack', /\.(swift|m|mm)$/),
  );
});

test('the project copies every resource', () => {
  expect(getPhaseFiles('PBXResourcesBuildPhase')).toEqual([
    ...findFiles('ios/Tamarack', /\.(storyboard|xcassets|xcprivacy)$/),
    ...FONT_FILES,
  ]);
});

describe.each(['Debug', 'Release'])('the %s configuration', name => {
  const settings = getBuildSettings(name);

  test('names files that exist', () => {
    const files = [
      settings.INFOPLIST_FILE,
      settings.CODE_SIGN_ENTITLEMENTS,
      settings.SWIFT_OBJC_BRIDGING_HEADER,
    ];

    expect(findMissingFiles('ios', files)).toEqual([]);
  });

  test('has the version of app.json and package.json', () => {
    expect(settings.MARKETING_VERSION).toBe(appManifest.version);
    expect(settings.MARKETING_VERSION).toBe(packageVersion);
  });
});

test.each([
  ...findFiles('ios/Tamarack', /\.(plist|entitlements|xcprivacy|storyboard)$/),
  ...findFiles('ios/Tamarack.xcodeproj/xcshareddata', /\.xcscheme$/),
])('%s is well-formed', file => {
  expect(XMLValidator.validate(readText(file))).toBe(true);
});

test.each(findFiles('ios/Tamarack', /\.(appiconset|imageset)$/))(
  '%s holds its images',
  directory => {
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));

    expect(
      findMissingFiles(
        directory,
        images.map(image => image.filename),
      ),
    ).toEqual([]);
  },
);

test('Info.plist registers every font', () => {
  expect(infoPlist.UIAppFonts).toEqual(
    FONT_FILES.map(file => path.basename(file)),
  );
});

test('Info.plist explains the camera and location permissions, and no other', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('barcode'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('map'),
  });
});

test('Info.plist has no exception to HTTPS', () => {
  expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
});

test('the app opens tamarack:// links', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'tamarack',
  ]);
});

test('the app is entitled to push notifications', () => {
  expect(parse(readText('ios/Tamarack/Tamarack.entitlements'))).toHaveProperty(
    'aps-environment',
  );
});

test('the privacy manifest declares no tracking', () => {
  const manifest = parse(readText('ios/Tamarack/PrivacyInfo.xcprivacy'));

  expect(manifest.NSPrivacyTracking).toBe(false);
});

test('the scene starts the component that index.js registers', () => {
  expect(readText('ios/Tamarack/SceneDelegate.swift')).toContain(
    `withModuleName: "${appManifest.name}"`,
  );
});
