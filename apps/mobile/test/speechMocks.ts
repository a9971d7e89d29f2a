// Mocks of the speech libraries. They emit events in the order of the
// libraries' native sources; `resetSpeechMocks` restores a capable phone.
import { EventEmitter } from 'node:events'

const emitter = new EventEmitter()

export const Recognition = {
  addListener: (eventName, listener) => {
    emitter.on(eventName, listener)
    return { remove: () => emitter.off(eventName, listener) }
  },
  start: jest.fn(),
  abort: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
  getAudioSessionCategoryAndOptionsIOS: jest.fn(),
  setCategoryIOS: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
}

export const Speech = {
  maxSpeechInputLength: 4000,
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}

export const OnDeviceSpeech = {
  supportsOnDeviceRecognition: jest.fn(),
  allowHapticsDuringRecording: jest.fn(),
  getOfflineVoiceIdentifiers: jest.fn(),
}

const VOICES = [
  { identifier: 'en-us-x-iob-network', language: 'en-US' },
  { identifier: 'en-au-x-aua-local', language: 'en-AU' },
  { identifier: 'en-us-x-iob-local', language: 'en-US' },
  { identifier: 'de-de-x-deb-local', language: 'de-DE' },
]

export const emitEvent = (eventName, payload = null) =>
  emitter.emit(eventName, payload)

export const emitResult = (transcript, isFinal = false) =>
  emitEvent('result', { results: [{ transcript }], isFinal })

export const emitError = (error) => {
  emitEvent('error', { error })
  emitEvent('end')
}

export const setInstalledLocales = (installedLocales) =>
  Recognition.getSupportedLocales.mockResolvedValue({ installedLocales })

export const resetSpeechMocks = () => {
  emitter.removeAllListeners()
  for (const library of [Recognition, Speech, OnDeviceSpeech]) {
    for (const member of Object.values(library)) member.mockReset?.()
  }

  Recognition.start.mockImplementation(() =>
    setTimeout(() => emitEvent('start'), 10)
  )
  Recognition.abort.mockImplementation(() => {
    setTimeout(() => emitEvent('error', { error: 'aborted' }), 10)
    setTimeout(() => emitEvent('end'), 50)
  })
  Recognition.supportsOnDeviceRecognition.mockReturnValue(true)
  Recognition.getAudioSessionCategoryAndOptionsIOS.mockReturnValue({
    category: 'playback',
  })
  setInstalledLocales(['de-DE', 'en-GB', 'en-US'])
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES)
  OnDeviceSpeech.supportsOnDeviceRecognition.mockResolvedValue(true)
  OnDeviceSpeech.getOfflineVoiceIdentifiers.mockResolvedValue(
    VOICES.map(({ identifier }) => identifier).filter((identifier) =>
      identifier.endsWith('-local')
    )
  )
}
