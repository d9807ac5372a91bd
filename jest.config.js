const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
};

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nitro-core',
  'victory',
  'firebase',
  '@firebase',
];

/** Component tests run once under each phone preset. */
function createPhoneProject(system) {
  return {
    ...shared,
    displayName: system,
    preset: `jest-expo/${system}`,
    testMatch: ['**/*.test.jsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhonePreset.js'],
    // Firebase ships an .mjs file, which the preset's transform does not match.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      // Victory's CommonJS builds are many files that need no transform.
      '/node_modules/victory-(?!native)[^/]+/lib(-vendor)?/',
    ],
  };
}

module.exports = {
  // The default leaves a core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/emulator/'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNode.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
