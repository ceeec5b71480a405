import { NativeModules } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../../app.json';
import type { AppConfig } from '../system';

const DEVELOPMENT_API_PORT = 8000;

/** The host that serves a debug bundle also runs the development API. */
function getDevelopmentApiUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const host = new URL(scriptURL).hostname || 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

export function readConfig(): AppConfig {
  const apiBaseUrl =
    Config.API_BASE_URL || (__DEV__ ? getDevelopmentApiUrl() : null);
  if (!apiBaseUrl) {
    throw new Error('API_BASE_URL is required in a release build');
  }
  return { apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''), appVersion: version };
}
