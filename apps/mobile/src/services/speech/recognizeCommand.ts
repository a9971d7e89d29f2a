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
    let endTimeoutId: ReturnType<typeof setTimeout> | undefined

    const finish = (): void => {
      clearTimeout(endTimeoutId)
      detector.dispose()
      signal.removeEventListener('abort', abortRecognition)
      for (const subscription of subscriptions) subscription.remove()
      resolve(result)
    }

    const abortRecognition = (): void => {
      if (endTimeoutId !== undefined) return
      endTimeoutId = setTimeout(finish, END_TIMEOUT_MS)
      Recognition.abort()
    }

    const detector = createCommandDetector((command) => {
      result.command ??= command
      abortRecognition()
    })

    const subscriptions = [
      Recognition.addListener('start', () => {
        // On iOS, an abort can overtake the asynchronous start.
        if (signal.aborted) Recognition.abort()
        else onStart()
      }),
      Recognition.addListener('result', ({ results, isFinal }) =>
        detector.addTranscript(results[0]?.transcript ?? '', isFinal)
      ),
      Recognition.addListener('error', ({ error }) => {
        if (error !== 'aborted') result.errorCode ??= error
        endTimeoutId ??= setTimeout(finish, END_TIMEOUT_MS)
      }),
      Recognition.addListener('end', finish),
    ]
    signal.addEventListener('abort', abortRecognition)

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
