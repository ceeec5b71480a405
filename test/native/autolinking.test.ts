import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { getLinkedLibraries, ROOT } from './support';

/** Returns the dependencies that have a top-level file matching `pattern`. */
function findDependenciesWithFile(pattern) {
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      fs
        .readdirSync(path.join(ROOT, 'node_modules', name))
        .some(file => pattern.test(file)),
    )
    .sort();
}

test('Android links every dependency that has Android code', () => {
  const linkedNames = Object.keys(getLinkedLibraries('android')).sort();

  expect(linkedNames).toEqual(findDependenciesWithFile(/^android$/));
});

test('iOS links every dependency that has a podspec, except ML Kit', () => {
  const expectedNames = findDependenciesWithFile(/\.podspec$/).filter(
    name => name !== 'react-native-vision-camera-barcode-scanner',
  );

  expect(Object.keys(getLinkedLibraries('ios')).sort()).toEqual(expectedNames);
});
