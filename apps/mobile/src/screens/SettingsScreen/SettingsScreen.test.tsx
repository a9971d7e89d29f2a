import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import {
  fillField,
  findControl,
  press,
  pressInAlert,
} from '../../../test/actions'
import {
  expectDisplayValue,
  expectText,
  expectTextOutsideSheet,
} from '../../../test/assertions'
import { logTestMeal } from '../../../test/mealFixtures'
import { renderApp } from '../../../test/renderApp'
import { GERMAN_LOCALE } from '../../../test/testServices'

const openSettings = async (options = {}) => {
  const app = await renderApp({
    seed: (transaction) => logTestMeal(transaction),
    ...options,
  })
  await press('Settings')
  return app
}

describe('currency', () => {
  beforeEach(async () => {
    await openSettings()
    await press('Currency, USD')
    await press('Japanese Yen, JPY')
  })

  test('a change shows the total before and after', async () => {
    expect(await screen.findByText(/\$28\.00 becomes ¥28\./)).toBeVisible()
  })

  test('a confirmed change is applied', async () => {
    await pressInAlert('Change currency')
    expect(await findControl('Currency, JPY')).toBeVisible()
  })

  test('a cancelled change is not applied', async () => {
    await pressInAlert('Cancel')
    expect(await findControl('Currency, USD')).toBeVisible()
  })
})

test('a new treat name applies to the current book', async () => {
  const app = await openSettings()
  await press('Treat, Coffee')
  await fillField('Treat', 'Gelato')
  await press('Save')
  await findControl('Treat, Gelato')
  await app.navigate('StampBook')
  expect(await screen.findByText('Gelato')).toBeVisible()
})

test('a treat name that fails to save stays in its field', async () => {
  const { services } = await openSettings()
  await press('Treat, Coffee')
  await fillField('Treat', 'Gelato')
  services.databaseFile.connection.failWriteAfter(0)
  await press('Save')
  await expectTextOutsideSheet("Couldn't save that")
  await expectDisplayValue('Gelato')
})

test('a new book size leaves the current book as it is', async () => {
  const { store } = await openSettings()
  await press('Increase Stamps in a book')
  expect(store.getState().preferences.defaultBookSize).toBe(11)
  await press('Home')
  expect(await screen.findByText(/1\/10 stamps/)).toBeVisible()
})

test('the chosen first weekday survives a restart', async () => {
  const app = await openSettings()
  await press('Week starts on, Monday')
  await press('Saturday')
  await app.restart()
  await press('Settings')
  expect(await findControl('Week starts on, Saturday')).toBeVisible()
})

test('the chosen appearance reaches the system controls', async () => {
  const { services } = await openSettings()
  await press('Appearance, Match my phone')
  await press('Dark')
  expect(services.systemAppearance.apply).toHaveBeenLastCalledWith(
    'dark',
    '#141413'
  )
})

test('a link that no app can open shows a message', async () => {
  await openSettings()
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no browser'))
  await press('Privacy policy')
  await expectText("Couldn't open that page")
})

describe('CSV export', () => {
  test("the file is in the region's format", async () => {
    const { services } = await openSettings({ locale: GERMAN_LOCALE })
    await press('Export meals as CSV')
    await waitFor(() =>
      expect(services.sharing.shareFile.mock.calls).toEqual([
        [
          {
            name: 'pennypot-meals-2027-01-13.csv',
            type: 'csv',
            text: expect.stringContaining('Pad thai;2;6,00;34,00'),
          },
        ],
      ])
    )
  })

  test('a failure is shown', async () => {
    const { services } = await openSettings()
    services.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'))
    await press('Export meals as CSV')
    await expectText("Couldn't share that")
  })
})

describe('delete all data', () => {
  const deleteEverything = async () => {
    await press('Delete all data')
    await pressInAlert('Delete everything')
  }

  test('the app returns to onboarding with default preferences', async () => {
    const app = await openSettings({ preferences: { currency: 'JPY' } })
    await deleteEverything()
    await findControl('Start saving')
    await app.restart()
    expect(await findControl('Currency, USD')).toBeVisible()
  })

  test('the next start has no earlier meal', async () => {
    await openSettings()
    await deleteEverything()
    await press('Start saving')
    expect(await screen.findByText(/Cook your first meal/)).toBeVisible()
  })

  test('temporary files and archived databases are deleted', async () => {
    const { services } = await openSettings()
    await deleteEverything()
    await findControl('Start saving')
    expect(services.temporaryFiles.deleteAll).toHaveBeenCalled()
    expect(services.databaseFile.deleteArchives).toHaveBeenCalled()
  })

  test('backing up first shares the data and deletes nothing', async () => {
    const { services } = await openSettings()
    await press('Delete all data')
    await pressInAlert('Back up first')
    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled())
    await press('Home')
    expect(await screen.findByText(/1\/10 stamps/)).toBeVisible()
  })

  test('a failure part-way keeps the data', async () => {
    const app = await openSettings()
    app.services.databaseFile.connection.failWriteAfter(8)
    await deleteEverything()
    await screen.findByText("Couldn't save that")
    await app.restart()
    expect(await screen.findByText(/1\/10 stamps/)).toBeVisible()
  })
})
