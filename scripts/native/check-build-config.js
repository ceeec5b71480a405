/**
 * Validates the file that react-native-config compiles into the app. Gradle and
 * Xcode run it before each build, from the repository root.
 *
 * Usage: node scripts/native/check-build-config.js Debug|Release
 */
const fs = require('node:fs');
const { parseEnv } = require('node:util');

const RELEASE_FORMATS = {
  API_BASE_URL: { pattern: /^https:\/\/[^\s/]\S*$/, name: 'an https:// URL' },
  GOOGLE_MAPS_API_KEY: { pattern: /^[\w-]+$/, name: 'a Google Maps API key' },
  VAPID_PUBLIC_KEY: {
    pattern: /^B[\w-]{86}=?$/,
    name: 'an uncompressed P-256 public key in base64url (87 characters)',
  },
};

function findErrors(variables, isRelease) {
  const unknownVariableErrors = Object.keys(variables)
    .filter(name => !(name in RELEASE_FORMATS))
    .map(name => `${name} would be readable in the app; remove it`);
  const formatErrors = Object.entries(RELEASE_FORMATS)
    .filter(([name, format]) => !format.pattern.test(variables[name] ?? ''))
    .map(([name, format]) => `${name} must be ${format.name}`);
  return [...unknownVariableErrors, ...(isRelease ? formatErrors : [])];
}

function checkFile(filePath, isRelease) {
  if (fs.existsSync(filePath)) {
    return findErrors(parseEnv(fs.readFileSync(filePath, 'utf8')), isRelease);
  }
  // On iOS, the library would fall back from a missing ENVFILE to .env.
  return isRelease || process.env.ENVFILE ? ['the file does not exist'] : [];
}

const envPath = process.env.ENVFILE || '.env';
const errors = checkFile(envPath, process.argv[2] !== 'Debug');
// Xcode lists lines that start with "error:" as build issues.
errors.forEach(error => console.error(`error: ${envPath}: ${error}`));
process.exitCode = errors.length > 0 ? 1 : 0;
