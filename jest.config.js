const BABEL_PATTERN = '\\.[jt]sx?$';
const ESM_ONLY_PACKAGES = 'd3-|internmap|@shopify/flash-list';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/out/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['<rootDir>/test/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/resetGlobalState.ts'],
    transform: { '\\.mjs$': preset.transform[BABEL_PATTERN] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file also transpiles the modules that React Native loads lazily.
  testTimeout: 120_000,
};
