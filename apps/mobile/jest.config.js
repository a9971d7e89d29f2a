const expoPreset = require('jest-expo/jest-preset')

// These packages resolve to ES modules under the React Native export condition.
const ES_MODULE_PACKAGES =
  '@reduxjs/toolkit|immer|react-redux|react-error-boundary|nanoid|fflate'

const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map(
  (pattern) => pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`)
)

const createPlatformProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFiles: [
    '<rootDir>/test/setup/hermesIntl.ts',
    '<rootDir>/test/setup/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/screenTests.ts'],
  transformIgnorePatterns,
})

module.exports = {
  // The first screen test of a run compiles the whole app.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setup/hermesIntl.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}
