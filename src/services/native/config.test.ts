import { NativeModules } from 'react-native';
import Config from 'react-native-config';
import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  global.__DEV__ = true;
  Config.API_BASE_URL = '';
});

test('uses API_BASE_URL without its trailing slash', () => {
  Config.API_BASE_URL = 'https://parks.example/';

  expect(readConfig().apiBaseUrl).toBe('https://parks.example');
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:8000'],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:8000'],
  ['file:///Tamarack.app/main.jsbundle', 'http://localhost:8000'],
])('a debug bundle from %s defaults to %s', (scriptURL, expectedUrl) => {
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });

  expect(readConfig().apiBaseUrl).toBe(expectedUrl);
});

test('a release build has no default address', () => {
  global.__DEV__ = false;

  expect(readConfig).toThrow('API_BASE_URL is required');
});
