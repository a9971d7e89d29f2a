import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import { Linking } from 'react-native'
import { createIncomingShareService } from './createIncomingShareService'

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}))

const PAGE_URL = 'https://example.com/dal'

const startService = async (initialUrl = null) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl)
  const service = createIncomingShareService()
  await new Promise(setImmediate)
  const [, handleUrlEvent] = jest.mocked(Linking.addEventListener).mock.lastCall
  const listener = jest.fn()
  const unsubscribe = service.subscribe(listener)
  return {
    service,
    listener,
    unsubscribe,
    openUrl: (url) => handleUrlEvent({ url }),
  }
}

test('delivers the deep link that launched the app', async () => {
  const { listener } = await startService(
    `pennypot://import?url=${encodeURIComponent(PAGE_URL)}`
  )
  expect(listener.mock.calls).toEqual([[PAGE_URL]])
})

test('does not deliver a link again to a later listener', async () => {
  const { service, listener, unsubscribe } = await startService(
    `pennypot://import?url=${PAGE_URL}`
  )
  unsubscribe()
  service.subscribe(listener)
  expect(listener).toHaveBeenCalledTimes(1)
})

test('delivers and clears a link from the share sheet', async () => {
  const { listener, openUrl } = await startService()
  jest
    .mocked(getSharedPayloads)
    .mockReturnValue([{ shareType: 'url', value: PAGE_URL }])
  openUrl('pennypot://expo-sharing')
  expect(listener.mock.calls).toEqual([[PAGE_URL]])
  expect(clearSharedPayloads).toHaveBeenCalled()
})

test('ignores any other link', async () => {
  const { listener, openUrl } = await startService()
  openUrl('pennypot://important')
  expect(listener).not.toHaveBeenCalled()
})
