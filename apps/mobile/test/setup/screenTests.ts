import '@testing-library/react-native/dont-cleanup-after-each'
import { cleanupAsync, configure } from '@testing-library/react-native'
import { AppState } from 'react-native'

configure({ asyncUtilTimeout: 10_000 })

// The library's own cleanup yields to the app's timers before it unmounts, and
// their updates would be outside act(). Its hooks are replaced by these.
globalThis.IS_REACT_ACT_ENVIRONMENT = true
afterEach(cleanupAsync)

const timeoutIds = new Set()
const setRealTimeout = globalThis.setTimeout

// Cache expiry and toasts set long timeouts that would outlive their test.
globalThis.setTimeout = Object.assign((...args) => {
  const timeoutId = setRealTimeout(...args)
  timeoutIds.add(timeoutId)
  return timeoutId
}, setRealTimeout)

beforeEach(() => {
  globalThis.appStateListeners = new Set()
  AppState.currentState = 'active'
  AppState.addEventListener.mockImplementation((_type, listener) => {
    const listeners = globalThis.appStateListeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
})

afterAll(() => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId)))
