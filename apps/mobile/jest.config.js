const expoPreset = require('jest-expo/jest-preset')

// Babel must process these: they ship ES modules or Reanimated worklets.
const TRANSFORMED_PACKAGES =
  '@reduxjs/toolkit|immer|react-redux|react-error-boundary|nanoid|fflate|@gorhom'

const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map(
  (pattern) => pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}|`)
)

const createPlatformProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFiles: [
    '<rootDir>/test/setup/hermesIntl.ts',
    '<rootDir>/test/setup/nativeModules.ts',
  ],
  // Metro takes these packages' source; Jest would take their CommonJS builds,
  // whose worklets cannot be compiled.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/nativeViews.tsx',
    '<rootDir>/test/setup/screenTests.ts',
    '<rootDir>/test/setup/consoleOutput.ts',
  ],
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
