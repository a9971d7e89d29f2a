import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { findControl, press } from '../../../test/actions'
import { expectTextOutsideSheet } from '../../../test/assertions'
import {
  ADD_TODAY,
  CURRY_TODAY,
  openPlanner,
  seedCurry,
} from '../../../test/planner'
import { setAppState } from '../../../test/renderApp'
import { US_LOCALE } from '../../../test/testServices'
import { preferencesChanged } from '../../store/preferences'
import { PAGE_RADIUS } from './WeekPager'

const swipeToPage = (index, layoutChanges = {}) =>
  act(async () => {
    const { width, height } = Dimensions.get('window')
    fireEvent.scroll(screen.getByTestId('week-pager'), {
      nativeEvent: {
        contentOffset: { x: index * width, y: 0 },
        contentSize: { width: (2 * PAGE_RADIUS + 1) * width, height },
        layoutMeasurement: { width, height, ...layoutChanges },
      },
    })
  })

test('an arrow shows the next week', async () => {
  await openPlanner()
  await press('Show the next week')
  expect(await findControl('Add dinner, Monday, January 18')).toBeVisible()
})

test('a swipe shows the previous week', async () => {
  await openPlanner()
  await swipeToPage(PAGE_RADIUS - 1)
  expect(screen.getByText('Last week · Jan 4–10')).toBeVisible()
})

test('swiping goes on past the last page', async () => {
  await openPlanner()
  await swipeToPage(2 * PAGE_RADIUS)
  await swipeToPage(PAGE_RADIUS + 1)
  expect(screen.getByText('Jan 17–23, 2028')).toBeVisible()
})

test('a scroll event of a list with another width is ignored', async () => {
  await openPlanner()
  await swipeToPage(1, { width: 0 })
  expect(screen.getByText('This week · Jan 11–17')).toBeVisible()
})

test('the offset of a list that has not scrolled yet is ignored', async () => {
  await openPlanner()
  await swipeToPage(0)
  expect(screen.getByText('This week · Jan 11–17')).toBeVisible()
})

test("an entry's sheet stays open when the week ends", async () => {
  const { services } = await openPlanner({
    now: '2027-01-17T23:50:00',
    seed: seedCurry,
  })
  await press(CURRY_TODAY)
  services.clock.setNow('2027-01-18T00:10:00')
  await setAppState('active')
  await expectTextOutsideSheet('This week · Jan 18–24')
  expect(await findControl('Remove from plan')).toBeVisible()
})

test('a button returns to this week', async () => {
  await openPlanner()
  await swipeToPage(PAGE_RADIUS + 9)
  await press('This week')
  expect(await findControl(ADD_TODAY)).toBeVisible()
})

test("the range follows the region's order", async () => {
  await openPlanner({ locale: { ...US_LOCALE, regionCode: 'GB' } })
  expect(screen.getByText('This week · 11–17 Jan')).toBeVisible()
})

test('the week follows a change of the first weekday', async () => {
  const { store } = await openPlanner()
  await act(async () => store.dispatch(preferencesChanged({ firstWeekday: 6 })))
  expect(screen.getByText('This week · Jan 9–15')).toBeVisible()
})

test('this week moves on after Sunday midnight', async () => {
  const { services } = await openPlanner({ now: '2027-01-17T23:50:00' })
  services.clock.setNow('2027-01-18T00:10:00')
  await setAppState('active')
  expect(await screen.findByText('This week · Jan 18–24')).toBeVisible()
})

test('a failed read offers a retry', async () => {
  const { services } = await openPlanner()
  await findControl(ADD_TODAY)
  services.databaseFile.connection.setReadsFailing(true)
  await press('Show the next week')
  await findControl('Try again')
  services.databaseFile.connection.setReadsFailing(false)
  await press('Try again')
  expect(await findControl('Add dinner, Monday, January 18')).toBeVisible()
})
