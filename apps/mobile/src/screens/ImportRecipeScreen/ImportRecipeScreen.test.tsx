import { act, fireEvent, screen } from '@testing-library/react-native'
import { getStringAsync } from 'expo-clipboard'
import {
  fillField,
  findControl,
  press,
  pressTwice,
} from '../../../test/actions'
import { expectDisplayValue, expectText } from '../../../test/assertions'
import {
  IMPORTED_RECIPE,
  mockServerResponse,
  PAGE_URL,
} from '../../../test/fixtures/importedRecipe'
import { renderApp } from '../../../test/renderApp'
import { createTestServices } from '../../../test/testServices'
import { IMPORT_TIMEOUT_MS } from './useRecipeImport'

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }))

const openImport = async (url = PAGE_URL) => {
  const app = await renderApp()
  await app.navigate('ImportRecipe', { url })
  return app
}

const holdResponse = (services) => {
  let resolve
  services.network.fetch.mockReturnValue(
    new Promise((resolveFetch) => (resolve = resolveFetch))
  )
  return () =>
    act(async () => resolve(new Response(JSON.stringify(IMPORTED_RECIPE))))
}

afterEach(() => jest.useRealTimers())

test('pastes only the link from copied text', async () => {
  await openImport('')
  jest.mocked(getStringAsync).mockResolvedValue(`So good! ${PAGE_URL} x`)
  await press('Paste')
  expect(screen.getByDisplayValue(PAGE_URL)).toBeVisible()
})

test('sends one request for a double tap', async () => {
  const { services } = await openImport()
  holdResponse(services)
  await pressTwice('Import recipe')
  expect(services.network.fetch).toHaveBeenCalledTimes(1)
})

test('adds https to a link without a scheme', async () => {
  const { services } = await openImport('')
  holdResponse(services)
  await fillField('Recipe link', 'example.com/dal')
  await press('Import recipe')
  expect(await services.network.fetch.mock.lastCall[0].json()).toEqual({
    url: 'https://example.com/dal',
  })
})

test('refuses another scheme without a request', async () => {
  const { services } = await openImport('ftp://example.com/dal')
  await press('Import recipe')
  expect(
    screen.getByText('Only http and https links can be imported')
  ).toBeVisible()
  expect(services.network.fetch).not.toHaveBeenCalled()
})

test.each([
  [422, { error: 'blocked_by_site' }, /doesn't let apps read/],
  [429, { error: 'rate_limited' }, /Wait a minute/],
  [403, { message: 'Forbidden' }, /went wrong on our side/],
])('names the cause of a %d answer %j', async (status, body, cause) => {
  const { services } = await openImport()
  mockServerResponse(services, status, body)
  await press('Import recipe')
  await expectText(cause)
})

test('says so when the phone is offline', async () => {
  const { services } = await openImport()
  services.network.isOnline.mockReturnValue(false)
  await press('Import recipe')
  expect(screen.getByText(/You're offline/)).toBeVisible()
})

test('imports on a retry after the server was unreachable', async () => {
  const { services } = await openImport()
  await press('Import recipe')
  await screen.findByText(/couldn't reach our server/)
  mockServerResponse(services, 200, IMPORTED_RECIPE)
  await press('Try again')
  await expectDisplayValue('Red lentil dal')
})

test('times out after ten seconds', async () => {
  const { services } = await openImport()
  holdResponse(services)
  const button = await findControl('Import recipe')
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'requestAnimationFrame',
    ],
  })
  await act(async () => fireEvent.press(button))
  await act(async () => jest.advanceTimersByTime(IMPORT_TIMEOUT_MS))
  expect(screen.getByText('The page took too long to load.')).toBeVisible()
})

test('ignores an answer that arrives after Cancel', async () => {
  const { services } = await openImport()
  const sendResponse = holdResponse(services)
  await press('Import recipe')
  await press('Cancel')
  await sendResponse()
  expect(screen.getByRole('button', { name: 'Import recipe' })).toBeVisible()
})

test('keeps a share that arrives during an import on screen', async () => {
  const { services } = await openImport()
  const sendResponse = holdResponse(services)
  await press('Import recipe')
  await act(async () => services.incomingShares.receiveText('2 eggs'))
  await sendResponse()
  expect(screen.getByDisplayValue('2 eggs')).toBeVisible()
})

test('opens filled in for a shared link, and sends nothing yet', async () => {
  const { services } = await renderApp()
  await act(async () =>
    services.incomingShares.receiveText(`Red lentil dal ${PAGE_URL}`)
  )
  await expectDisplayValue(PAGE_URL)
  expect(services.network.fetch).not.toHaveBeenCalled()
})

test('opens a link that was shared before onboarding once that ends', async () => {
  const services = await createTestServices()
  services.incomingShares.receiveText(PAGE_URL)
  await renderApp({ services, isOnboarded: false })
  await press('Start saving')
  await expectDisplayValue(PAGE_URL)
})
