const iosPreset = require('jest-expo/ios/jest-preset');

const [untransformedModulesPattern, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;

const sharedOptions = {
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  // d3 publishes only ES modules.
  transformIgnorePatterns: [untransformedModulesPattern.replace('(?!(', '(?!(d3-|'), ...otherIgnorePatterns],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,server,dev}/**/__tests__/*.test.ts'],
  transform: { ...iosPreset.transform, '\\.mjs$': 'babel-jest' },
};

// Acceptance and device tests run on both platforms. A screen test runs on iOS, or on Android when its name says so.
const IGNORED_TEST_PATTERN_BY_PLATFORM = {
  ios: '\\.android\\.test\\.',
  android: '/tests/screens/(?!.*\\.android\\.test\\.)',
};

function createAppProject(platform) {
  const babelTransform = [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
  ];
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [IGNORED_TEST_PATTERN_BY_PLATFORM[platform]],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupAppTests.ts'],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: [nodeProject, createAppProject('ios'), createAppProject('android')],
  // The first test of a file compiles the whole app when the transform cache is empty.
  testTimeout: 180_000,
};
