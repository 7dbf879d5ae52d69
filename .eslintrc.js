// A layer may import only from the layers below it. Directories in one entry
// are peers.
const LAYERS = [
  ['setup'],
  ['screens'],
  ['components'],
  ['stores'],
  ['storage', 'audio'],
  ['api', 'formats', 'theme'],
  ['utils'],
];

const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-menu/menu',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-enriched-html',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-share',
];

const DEVICE_EXPORTS = [
  'Alert',
  'AppState',
  'Appearance',
  'Linking',
  'NativeModules',
  'Platform',
  'useColorScheme',
];

const DEVICE_MESSAGE = 'Only index.js imports a device library.';

function restrictImports(higherDirectories) {
  return [
    'error',
    {
      paths: [
        ...DEVICE_PACKAGES.map(name => ({name, message: DEVICE_MESSAGE})),
        {
          name: 'react-native',
          importNames: DEVICE_EXPORTS,
          message: DEVICE_MESSAGE,
        },
      ],
      patterns: [
        'node:*',
        ...[...higherDirectories, 'dev', 'test'].map(name => `../**/${name}/*`),
      ],
    },
  ];
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['android/', 'ios/', 'coverage/'],
  rules: {
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'react/react-in-jsx-scope': 'off',
    'react-native-a11y/has-accessibility-hint': 'off',
    // It takes any component named Touchable for React Native's; ours sets a role.
    'react-native-a11y/has-valid-accessibility-descriptors': 'off',
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': restrictImports([]),
        // The first two are browser globals. Hermes lacks the rest, which
        // would pass under Jest and fail on a phone.
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'TextDecoder',
          'structuredClone',
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
        ],
      },
    },
    ...LAYERS.map((directories, index) => ({
      files: directories.map(name => `src/${name}/**`),
      rules: {
        'no-restricted-imports': restrictImports(LAYERS.slice(0, index).flat()),
      },
    })),
    {files: ['src/formats/**', 'src/audio/**'], rules: {'no-bitwise': 'off'}},
    {files: ['dev/**', 'test/e2e/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
