import { getTotalMinutes } from './totalTime'

test.each([
  ['1:20', 80],
  ['01:20:00', 80],
  ['1 day 2 hours', 1560],
  ['20 min + 1 hr chilling', 80],
  ['1 hour hour 30 minutes minutes', 90],
  ['1 time 30 min', 90],
  ['72 h 30 min', 4350],
  ['1008 h', 60_480],
])('the total time %j is %i minutes', (total, expected) => {
  expect(getTotalMinutes({ total, preparation: '', cooking: '' })).toBe(
    expected
  )
})

test.each([
  ['1+ hour', 60],
  ['2+ hours', 120],
  ['8+ hrs', 480],
  ['2-3 days', 2880],
  ['8 hours or up to 2 days', 480],
  ['1 hour (20 min + 40 min)', 60],
  ['30 min (keeps 3 days)', 30],
])('only the first duration of %j counts', (total, expected) => {
  expect(getTotalMinutes({ total, preparation: '', cooking: '' })).toBe(
    expected
  )
})
