/** Layers of src/, lowest first. A layer imports only from itself and below. */
const LAYERS = [
  ['domain'],
  ['api', 'services', 'styles'],
  ['offline'],
  ['context'],
  ['hooks'],
  ['components'],
  ['screens'],
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map(name => `./src/${name}`),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(name => `./src/${name}`),
  // The domain's content types are aliases of the generated API types.
  except: ['./schema.ts'],
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '.local/',
    'test-results/',
    'dist/',
    'build/',
    'server/',
    'src/api/schema.ts',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './editor/src', './index.js'], from: './dev' },
          { target: './src/!(services)/**', from: './src/services/native' },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      // A phone fails on a string outside <Text>, which Jest accepts.
      files: ['src/**/*.tsx'],
      rules: { 'react-native/no-raw-text': ['error', { skip: ['AppText'] }] },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
    {
      files: ['test/**'],
      env: { jest: true },
    },
    {
      files: ['editor/**', 'dev/preview/**'],
      rules: { 'react-native/no-inline-styles': 'off' },
    },
  ],
};
