import { act, renderHook } from '@testing-library/react-native'
import { BASKET_DELAY_MS, useBasketDelay } from './useBasketDelay'

const CHECKED_RICE = { id: 'rice', isChecked: true }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTime(durationMs))

const checkRice = () => {
  const { result } = renderHook(useBasketDelay)
  act(() => result.current.delayMove({ id: 'rice', isChecked: false }))
  return result
}

test('a checked item stays out of the basket during the delay', () => {
  const result = checkRice()
  advanceTime(BASKET_DELAY_MS - 1)
  expect(result.current.isInBasket(CHECKED_RICE)).toBe(false)
})

test('a checked item enters the basket after the delay', () => {
  const result = checkRice()
  advanceTime(BASKET_DELAY_MS)
  expect(result.current.isInBasket(CHECKED_RICE)).toBe(true)
})

test('a tap on another item restarts the delay', () => {
  const result = checkRice()
  advanceTime(BASKET_DELAY_MS - 1)
  act(() => result.current.delayMove({ id: 'milk', isChecked: false }))
  advanceTime(BASKET_DELAY_MS - 1)
  expect(result.current.isInBasket(CHECKED_RICE)).toBe(false)
})
