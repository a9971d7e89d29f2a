import { screen } from '@testing-library/react-native'
import {
  fillField,
  press,
  pressInAlert,
  pressTwice,
} from '../../../test/actions'
import {
  expectControl,
  expectDisplayValue,
  expectText,
} from '../../../test/assertions'
import { expectHome, logMeal, typeMeal } from '../../../test/mealActions'
import { listPastDays, seedMeals } from '../../../test/mealFixtures'
import { renderApp, setAppState } from '../../../test/renderApp'
import {
  createTestServices,
  GERMAN_LOCALE,
  US_LOCALE,
} from '../../../test/testServices'
import { setTimeZone } from '../../../test/timeZone'
import Button from '../../components/Button'

const EMPTY_HOME = { total: '$0.00', stamps: '0/10' }
const HOME_WITH_MEAL = { total: '$28.00', stamps: '1/10' }

const openStoredMeal = async (fields = {}, options = {}) => {
  const app = await renderApp({ seed: seedMeals([fields]), ...options })
  await press(/^Pad thai, /)
  await expectText('Edit meal')
  return app
}

describe('input', () => {
  test.each([
    [{ name: '  ' }, 'Name your meal'],
    [{ name: 'a'.repeat(81) }, 'Use 80 characters or fewer'],
    [{ homeCost: '' }, "Enter a price, even if it's 0"],
    [{ outsidePrice: '10000.01' }, 'Enter $10,000.00 or less'],
  ])('%j is refused with "%s"', async (fields, message) => {
    await renderApp()
    await logMeal(fields)
    await expectText(message)
  })

  test('an unreadable price is reported when the field is left', async () => {
    await renderApp()
    await typeMeal({ homeCost: 'six' })
    await expectText('Use numbers, like 6.50')
  })

  test('a typed 0 is a valid price', async () => {
    await renderApp()
    await logMeal({ homeCost: '0' })
    await expectText('You saved $34.00')
  })

  test('each price shows its amount for one serving', async () => {
    await renderApp()
    await typeMeal()
    await expectText('$3.00 a serving')
    await expectText('$17.00 a serving')
  })

  test.each([
    ['de-DE', GERMAN_LOCALE, '4,55 €'],
    ['en-DE', { ...GERMAN_LOCALE, languageTag: 'en-DE' }, '€4,55'],
    ['en-US', US_LOCALE, '$4.55'],
  ])('%s accepts both decimal separators', async (_name, locale, savings) => {
    await renderApp({ locale })
    await typeMeal({ homeCost: '7,85', outsidePrice: '12.40' })
    await expectText(savings)
  })

  test('yen amounts agree on Home, in History and in the form', async () => {
    await renderApp({ preferences: { currency: 'JPY' } })
    await logMeal({ homeCost: '320', outsidePrice: '950' })
    await expectHome({ total: '¥630', stamps: '1/10' })
    await press('History')
    await press('Pad thai, Today · vs restaurant, saved ¥630')
    await expectDisplayValue('¥320')
    await expectText('¥630')
  })

  test('a meal above the limit of a new currency stays editable', async () => {
    await openStoredMeal({ homeCost: 0, outsidePrice: 5_000_000 })
    await fillField('Note', 'Logged in yen')
    await press('Save changes')
    await expectText('You saved $50,000.00')
  })

  test('leaving a changed form asks first', async () => {
    await renderApp()
    await typeMeal()
    await press('Close')
    await pressInAlert('Keep editing')
    expect(screen.getByDisplayValue('Pad thai')).toBeVisible()
  })
})

describe('the stamp', () => {
  test('equal prices show the hint and the reason', async () => {
    await renderApp()
    await typeMeal({ homeCost: '15', outsidePrice: '15' })
    await expectText('No saving on this one')
    await expectText('A stamp needs a saving')
  })

  test('a fifth meal of a day is told of the limit', async () => {
    await renderApp({ seed: seedMeals([{}, {}, {}, {}]) })
    await typeMeal()
    await expectText('No stamp: the limit is 4 a day')
  })

  test('a full book is named as the reason to wait', async () => {
    await renderApp({
      seed: seedMeals(listPastDays(10).map((day) => ({ day }))),
    })
    await typeMeal()
    await expectText('and earn a stamp for your next book')
  })

  test.each([
    ['34', [['stamp']]],
    ['6', []],
  ])(
    'a price out of %s plays the haptics %j',
    async (outsidePrice, expectedCalls) => {
      const { services } = await renderApp()
      await logMeal({ outsidePrice })
      await expectText(/^You saved/)
      expect(services.haptics.play.mock.calls).toEqual(expectedCalls)
    }
  )
})

describe('the date', () => {
  test('a meal is back-dated through the picker', async () => {
    await renderApp()
    await typeMeal()
    await press(/^Date, Today/)
    await press('Sun')
    await press('Save meal')
    await expectHome({ ...HOME_WITH_MEAL, week: '$0.00' })
  })

  test('a future day is refused', async () => {
    const DatePicker = ({ onChange }) => (
      <Button
        label="Pick"
        onPress={() => onChange(new Date('2027-01-14T00:00'))}
      />
    )
    await renderApp({
      services: { ...(await createTestServices()), DatePicker },
    })
    await typeMeal()
    await press('Pick')
    await press('Save meal')
    await expectText('Pick today or an earlier day')
  })

  test('a form left open over midnight logs on the new day', async () => {
    const { services } = await renderApp()
    await typeMeal()
    services.clock.setNow('2027-01-14T00:05')
    await setAppState('active')
    await expectControl(/^Date, Today, 00:05/)
    await press('Save meal')
    await expectText('Today · vs restaurant')
  })

  test('after travel west, a meal keeps its day and stays editable', async () => {
    setTimeZone('Asia/Tokyo')
    await openStoredMeal({ time: '07:00' }, { now: '2027-01-13T08:00' })
    setTimeZone('America/Denver')
    await setAppState('active')
    await fillField('Home cost', '4')
    await press('Save changes')
    await expectControl('Pad thai, Tomorrow · vs restaurant, saved $30.00')
  })
})

describe('editing and undoing', () => {
  test('an edit changes the total', async () => {
    await openStoredMeal()
    await fillField('Restaurant price', '40')
    await press('Save changes')
    await expectHome({ total: '$34.00', stamps: '1/10' })
  })

  test('Undo removes a meal that was just logged', async () => {
    await renderApp()
    await logMeal()
    await expectHome(HOME_WITH_MEAL)
    await press('Undo')
    await expectHome(EMPTY_HOME)
  })

  test('Undo restores a deleted meal and its stamp', async () => {
    await openStoredMeal()
    await press('Delete meal')
    await expectHome(EMPTY_HOME)
    await press('Undo')
    await expectHome(HOME_WITH_MEAL)
  })

  test('a stored meal can be logged again', async () => {
    await openStoredMeal()
    await press('Log this again')
    await press('Save meal')
    await expectHome({ total: '$56.00', stamps: '2/10' })
  })
})

describe('faults', () => {
  test('two taps on Save log one meal', async () => {
    await renderApp()
    await typeMeal()
    await pressTwice('Save meal')
    await expectHome(HOME_WITH_MEAL)
  })

  test('a save that fails part-way keeps the input for a retry', async () => {
    const { services } = await renderApp()
    services.databaseFile.connection.failWriteAfter(1)
    await logMeal()
    await expectText("Couldn't save that")
    await press('Save meal')
    await expectHome(HOME_WITH_MEAL)
  })

  test('a delete that fails part-way keeps the meal', async () => {
    const { services } = await openStoredMeal()
    services.databaseFile.connection.failWriteAfter(1)
    await press('Delete meal')
    await expectText("Couldn't save that")
    await press('Close')
    await expectHome(HOME_WITH_MEAL)
  })

  test('a failed Undo can be tried again', async () => {
    const { services } = await openStoredMeal()
    await press('Delete meal')
    services.databaseFile.connection.failWriteAfter(1)
    await press('Undo')
    await press('Try again')
    await expectHome(HOME_WITH_MEAL)
  })
})
