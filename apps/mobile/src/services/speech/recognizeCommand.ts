import {
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition'
import {
  VOICE_COMMANDS,
  type VoiceCommand,
} from '../../domain/cooking/voiceCommands'
import { VOICE_CATEGORY } from './audioSession'
import { createCommandDetector } from './commandDetector'

/** iOS emits no `end` when its recogniser could not be constructed. */
const END_TIMEOUT_MS = 1000
const START_TIMEOUT_MS = 2000

export interface RecognitionResult {
  command: VoiceCommand | null
  errorCode: ExpoSpeechRecognitionErrorCode | null
}

/**
 * Runs the recogniser until it hears one command, fails or is aborted, and
 * resolves once the microphone is closed. Ending the run at its first command
 * keeps repeated and revised results from being obeyed again.
 */
export const recognizeCommand = (
  languageTag: string,
  signal: AbortSignal,
  onStart: () => void
): Promise<RecognitionResult> =>
  new Promise((resolve) => {
    const result: RecognitionResult = { command: null, errorCode: null }
    let hasStarted = false
    let isAborting = false
    let endTimeoutId: ReturnType<typeof setTimeout> | undefined

    const finishRecognition = (): void => {
      clearTimeout(endTimeoutId)
      detector.dispose()
      signal.removeEventListener('abort', requestAbort)
      for (const subscription of subscriptions) subscription.remove()
      resolve(result)
    }

    const abortRecognition = (): void => {
      if (isAborting) return
      isAborting = true
      clearTimeout(endTimeoutId)
      endTimeoutId = setTimeout(finishRecognition, END_TIMEOUT_MS)
      Recognition.abort()
    }

    // On iOS, an abort can overtake the asynchronous start: it emits `end`, and
    // then the microphone opens. So an early abort waits for `start`.
    const requestAbort = (): void => {
      if (hasStarted) abortRecognition()
      else endTimeoutId ??= setTimeout(abortRecognition, START_TIMEOUT_MS)
    }

    const detector = createCommandDetector((command) => {
      result.command ??= command
      abortRecognition()
    })

    const subscriptions = [
      Recognition.addListener('start', () => {
        hasStarted = true
        if (signal.aborted) abortRecognition()
        else onStart()
      }),
      Recognition.addListener('result', ({ results, isFinal }) =>
        detector.addTranscript(results[0]?.transcript ?? '', isFinal)
      ),
      Recognition.addListener('error', ({ error }) => {
        if (error !== 'aborted') result.errorCode ??= error
        endTimeoutId ??= setTimeout(finishRecognition, END_TIMEOUT_MS)
      }),
      Recognition.addListener('end', finishRecognition),
    ]
    signal.addEventListener('abort', requestAbort)

    Recognition.start({
      lang: languageTag,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: [...VOICE_COMMANDS],
      iosCategory: VOICE_CATEGORY,
    })
  })
