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
