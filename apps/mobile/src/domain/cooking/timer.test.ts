import fc from 'fast-check'
import {
  createPausedTimer,
  createRunningTimer,
  formatRemainingTime,
  getCountdownSeconds,
} from './timer'

const SOURCE = {
  recipeId: 'soup',
  recipeTitle: 'Soup',
  stepIndex: 0,
  durationSeconds: 600,
}

test('the remaining time depends only on the time since the start', () => {
  fc.assert(
    fc.property(fc.nat(2 ** 30), fc.nat(1200), (startedAt, elapsedSeconds) => {
      const timer = createRunningTimer(SOURCE, startedAt)
      expect(
        getCountdownSeconds(timer, startedAt + elapsedSeconds * 1000)
      ).toBe(Math.max(0, 600 - elapsedSeconds))
    }),
    { seed: 20270113 }
  )
})

test('a paused timer does not count down', () => {
  expect(getCountdownSeconds(createPausedTimer(SOURCE, 90_000), 1e12)).toBe(90)
})

test('the last second shows as 1, not 0', () => {
  expect(getCountdownSeconds(createRunningTimer(SOURCE, 0), 599_900)).toBe(1)
})

test.each([
  [5, '0:05'],
  [768, '12:48'],
  [3900, '1:05:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatRemainingTime(seconds)).toBe(expected)
})
