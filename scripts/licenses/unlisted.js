// What ships in the app without being an npm package. See docs/building.md.
// `file` is relative to this directory.
module.exports = [
  {
    name: 'AndroidX, CameraX, Folly, Google Maps iOS Utils, Kotlin, OkHttp, Tink and UnifiedPush connector',
    license: 'Apache-2.0',
    file: 'texts/Apache-2.0.txt',
  },
  {
    name: 'Comfortaa',
    license: 'OFL-1.1',
    file: '../../src/assets/fonts/OFL.txt',
  },
  {
    name: 'Google Maps SDK',
    license: "Google's terms",
    url: 'https://cloud.google.com/maps-platform/terms',
  },
  {
    name: 'Google ML Kit',
    license: "Google's terms",
    url: 'https://developers.google.com/ml-kit/terms',
  },
  {
    name: 'Hermes',
    license: 'MIT',
    url: 'https://github.com/facebook/hermes/blob/main/LICENSE',
  },
  {
    name: 'UnifiedPush embedded FCM distributor',
    license: 'LGPL-2.1',
    file: 'texts/LGPL-2.1.txt',
  },
];
