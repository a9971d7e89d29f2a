import { renderHook } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { useAndroidBack } from './useAndroidBack'

let listeners
beforeEach(() => {
  listeners = new Set()
  jest.replaceProperty(Platform, 'OS', 'android')
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    })
})
afterEach(() => jest.restoreAllMocks())

/** Returns true if a listener kept the press from the navigator. */
const pressBack = () => [...listeners].some((listener) => listener())

test('Back calls the handler', () => {
  const onPress = jest.fn()
  renderHook(() => useAndroidBack(true, onPress))
  pressBack()
  expect(onPress).toHaveBeenCalledTimes(1)
})

test('Back is blocked without a handler', () => {
  renderHook(() => useAndroidBack(true))
  expect(pressBack()).toBe(true)
})

test('Back navigates again once it is disabled', () => {
  const { rerender } = renderHook(useAndroidBack, { initialProps: true })
  rerender(false)
  expect(pressBack()).toBe(false)
})
