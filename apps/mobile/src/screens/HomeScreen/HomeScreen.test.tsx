import { press } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import { expectHome, logMeal } from '../../../test/mealActions'
import { seedMeals } from '../../../test/mealFixtures'
import { renderApp, setAppState } from '../../../test/renderApp'
import { createTestServices } from '../../../test/testServices'
import { setTimeZone } from '../../../test/timeZone'

const ONE_MEAL = { total: '$28.00', stamps: '1/10' }

test('the total opens Insights', async () => {
  await renderApp({ seed: seedMeals([{}]) })
  await press(/^Saved by cooking/)
  await expectText('Insights')
})

test.each([
  ['08:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['19:00', 'Good evening'],
])('at %s the greeting is "%s"', async (time, greeting) => {
  await renderApp({ now: `2027-01-13T${time}`, seed: seedMeals([{}]) })
  await expectText(greeting)
})

test('this week follows the chosen first weekday', async () => {
  await renderApp({
    preferences: { firstWeekday: 6 },
    seed: seedMeals([{ day: '2027-01-08' }, { day: '2027-01-09' }]),
  })
  await expectHome({ total: '$56.00', week: '$28.00', stamps: '2/10' })
})

test('a new week starts at midnight with the app open', async () => {
  const services = await createTestServices()
  // The clock stands 100 ms before a full minute, when the app reads it again.
  let now = new Date('2027-01-17T23:59:59.900')
  services.clock.getNow = () => now
  await renderApp({ services, seed: seedMeals([{}]) })
  await expectHome(ONE_MEAL)

  now = new Date('2027-01-18T00:00')

  await expectHome({ ...ONE_MEAL, week: '$0.00' })
})

test('a time zone change moves this week, not the meal', async () => {
  setTimeZone('America/New_York')
  await renderApp({ now: '2027-01-17T20:00', seed: seedMeals([{}]) })
  await expectHome(ONE_MEAL)

  setTimeZone('Asia/Tokyo')
  await setAppState('active')

  await expectHome({ ...ONE_MEAL, week: '$0.00' })
  await expectText('Wed · vs restaurant')
})

test('a logged meal survives a restart', async () => {
  const app = await renderApp()
  await logMeal()
  await app.restart()
  await expectHome(ONE_MEAL)
})

test('a failed read offers a retry', async () => {
  const { services } = await renderApp({ seed: seedMeals([{}]) })
  await expectHome(ONE_MEAL)
  services.databaseFile.connection.setReadsFailing(true)
  services.clock.setNow('2027-01-18T08:00')
  await setAppState('active')
  await expectText("Couldn't load this")

  services.databaseFile.connection.setReadsFailing(false)
  await press('Try again')

  await expectHome({ ...ONE_MEAL, week: '$0.00' })
})
