import { setTimeZone } from '../../test/timeZone'
import {
  addMonths,
  combineDayAndTime,
  getCalendarDay,
  getMonthEnd,
  getWeekDays,
  getWeekStart,
} from './calendar'

test.each([
  ['Asia/Tokyo', '2027-03-08T22:30:00Z', '2027-03-09'],
  ['America/Denver', '2027-02-18T03:00:00Z', '2027-02-17'],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01'],
])('the day in %s is the local one', (timeZone, instant, expectedDay) => {
  setTimeZone(timeZone)
  expect(getCalendarDay(new Date(instant))).toBe(expectedDay)
})

describe.each([
  'America/New_York',
  'America/Santiago',
  'Europe/Berlin',
  'Pacific/Auckland',
])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone))

  test.each(['2027-03-14', '2027-03-28', '2027-09-05', '2027-11-07'])(
    'the week from the clock change on %s has 7 distinct days',
    (weekStart) => {
      expect(new Set(getWeekDays(weekStart)).size).toBe(7)
    }
  )

  test.each(['2027-03-14', '2027-09-05', '2027-11-07'])(
    'a time just after midnight stays on %s',
    (day) => {
      const instant = combineDayAndTime(day, new Date(2027, 0, 1, 0, 30))
      expect(getCalendarDay(instant)).toBe(day)
    }
  )

  test.each([
    ['2027-02-09', 6, '2027-02-06'],
    ['2027-02-07', 0, '2027-02-07'],
    ['2027-01-02', 1, '2026-12-28'],
    ['2027-01-04', 1, '2027-01-04'],
  ])('%s with first weekday %i is in the week of %s', (day, weekday, start) => {
    expect(getWeekStart(day, weekday)).toBe(start)
  })
})

test('month arithmetic crosses a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11')
})

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29')
})
