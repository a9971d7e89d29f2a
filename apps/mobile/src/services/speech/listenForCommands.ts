import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { VoiceFailure, VoiceListener } from '.'
import { findRecognitionLocale, getMissingLocaleReason } from './availability'
import { recognizeCommand, type RecognitionResult } from './recognizeCommand'

/** Also lets the echo of the last spoken word fade before the microphone opens. */
const RESTART_DELAY_MS = 300
const MAX_RESTART_DELAY_MS = 8000

const SILENCE_CODES: (ExpoSpeechRecognitionErrorCode | null)[] = [
  null,
  'no-speech',
  'speech-timeout',
]

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
const waitForDelay = (durationMs: number, signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    if (signal.aborted) return resolve()
    const finishDelay = (): void => {
      clearTimeout(timeoutId)
      signal.removeEventListener('abort', finishDelay)
      resolve()
    }
    const timeoutId = setTimeout(finishDelay, durationMs)
    signal.addEventListener('abort', finishDelay)
  })

const getPermanentFailure = (
  errorCode: ExpoSpeechRecognitionErrorCode | null
): VoiceFailure | null => {
  switch (errorCode) {
    case 'not-allowed':
      return 'permissionDenied'
    case 'service-not-allowed':
      // Android reports ERROR_INSUFFICIENT_PERMISSIONS with this code.
      return Platform.OS === 'ios' ? 'dictationDisabled' : 'permissionDenied'
    case 'language-not-supported':
      return getMissingLocaleReason()
    default:
      return null
  }
}

/** Starts the recogniser only if on-device support is confirmed right now. */
const recognizeOnDevice = async (
  signal: AbortSignal,
  onStart: () => void
): Promise<RecognitionResult> => {
  try {
    const languageTag = await findRecognitionLocale()
    if (signal.aborted) return { command: null, errorCode: null }
    if (!languageTag) {
      return { command: null, errorCode: 'language-not-supported' }
    }
    return await recognizeCommand(languageTag, signal, onStart)
  } catch {
    // Android rejects the check while its recogniser is busy.
    return { command: null, errorCode: 'busy' }
  }
}

/** Restarts recognition until `signal` aborts or a failure is permanent. */
export const listenForCommands = async (
  listener: VoiceListener,
  signal: AbortSignal
): Promise<void> => {
  let delayMs = RESTART_DELAY_MS
  while (true) {
    await waitForDelay(delayMs, signal)
    if (signal.aborted) return

    const { command, errorCode } = await recognizeOnDevice(signal, () =>
      listener.onActivityChange('listening')
    )
    if (signal.aborted) return

    const failure = getPermanentFailure(errorCode)
    if (failure) return listener.onFailure(failure)

    if (command || SILENCE_CODES.includes(errorCode)) {
      delayMs = RESTART_DELAY_MS
      if (command) listener.onCommand(command)
    } else {
      // A call that is answered from its banner never leaves the foreground,
      // so `interrupted` is retried like any other transient error.
      delayMs = Math.min(delayMs * 2, MAX_RESTART_DELAY_MS)
      listener.onActivityChange('paused')
    }
  }
}
