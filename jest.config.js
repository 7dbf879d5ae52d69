// These packages publish ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'mobx[^/]*',
  'htmlparser2',
  'dom[^/]*',
  'entities',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    globals: {TEST_PLATFORM: platform},
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.js'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup_jest.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60000,
};
