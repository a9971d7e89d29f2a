import { screen } from '@testing-library/react-native'
import { fillField, findControl, press } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import { renderApp } from '../../../test/renderApp'
import { GERMAN_LOCALE } from '../../../test/testServices'

test('the currency defaults to that of the device', async () => {
  await renderApp({ isOnboarded: false, locale: GERMAN_LOCALE })
  expect(await findControl('Currency, EUR')).toBeVisible()
})

test('a currency is found by its name', async () => {
  await renderApp({ isOnboarded: false })
  await press('Currency, USD')
  await fillField('Search currencies', 'forint')
  await press('Hungarian Forint, HUF')
  expect(await findControl('Currency, HUF')).toBeVisible()
})

test('a blank treat name is refused', async () => {
  await renderApp({ isOnboarded: false })
  await fillField('Treat', '  ')
  await press('Start saving')
  expect(await screen.findByText('Name your treat')).toBeVisible()
})

test('a failed write shows an error', async () => {
  const { services } = await renderApp({ isOnboarded: false })
  services.databaseFile.connection.failWriteAfter(0)
  await press('Start saving')
  await expectText("Couldn't save that")
})

test('the choices survive a restart', async () => {
  const app = await renderApp({ isOnboarded: false })
  await fillField('Treat', ' Gelato ')
  await press('Decrease Stamps in a book')
  await press('Start saving')
  await findControl('Settings')

  const { store } = await app.restart()

  expect(store.getState().preferences).toMatchObject({
    treatName: 'Gelato',
    defaultBookSize: 9,
  })
})
