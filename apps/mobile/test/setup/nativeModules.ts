import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock')
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// Screen tests run with reduced motion; the browser flows cover animations.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => true),
}))
