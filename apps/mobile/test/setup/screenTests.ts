import { configure } from '@testing-library/react-native'
import { AppState } from 'react-native'

configure({ asyncUtilTimeout: 10_000 })

const timeoutIds = new Set()
const setRealTimeout = globalThis.setTimeout

// Cache expiry and toasts set long timeouts that would outlive their test.
globalThis.setTimeout = Object.assign((...args) => {
  const timeoutId = setRealTimeout(...args)
  timeoutIds.add(timeoutId)
  return timeoutId
}, setRealTimeout)

// The test renderer has no native views, so every sheet logs this warning.
const logWarning = console.warn
console.warn = (message, ...details) => {
  const isExpected = String(message).includes('scrollable node handle')
  if (!isExpected) logWarning(message, ...details)
}

beforeEach(() => {
  // The app runs on real timers and SQL, so it also renders between actions.
  // Tests wait for results with findBy; act() turns this on for its duration.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  globalThis.appStateListeners = new Set()
  AppState.currentState = 'active'
  AppState.addEventListener.mockImplementation((_type, listener) => {
    const listeners = globalThis.appStateListeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
})

afterAll(() => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId)))
