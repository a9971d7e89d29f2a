import * as Speech from 'expo-speech'
import { Platform } from 'react-native'
import { getLanguageCode } from '../../domain/cooking/language'

// A rejected utterance calls no callback. The allowance is about three times
// the normal pace of English, and covers scripts with one syllable a character.
const BASE_TIMEOUT_MS = 5000
const TIMEOUT_MS_PER_CHARACTER = 250

const getVoiceOptions = (voice: Speech.Voice): Speech.SpeechOptions =>
  Platform.OS === 'android'
    ? // Android reads a tag with a region as an unknown language.
      { voice: voice.identifier, language: getLanguageCode(voice.language) }
    : // iOS also lists novelty voices; a language selects the system's choice.
      { language: voice.language }

/** Reads `text` aloud. Resolves once the speaker is silent again. */
export const speakText = async (
  text: string,
  voice: Speech.Voice,
  signal: AbortSignal
): Promise<void> => {
  const input = text.slice(0, Speech.maxSpeechInputLength)
  await new Promise<void>((resolve) => {
    const finishSpeech = (): void => {
      clearTimeout(timeoutId)
      signal.removeEventListener('abort', finishSpeech)
      resolve()
    }
    const timeoutId = setTimeout(
      finishSpeech,
      BASE_TIMEOUT_MS + input.length * TIMEOUT_MS_PER_CHARACTER
    )
    signal.addEventListener('abort', finishSpeech)
    Speech.speak(input, {
      ...getVoiceOptions(voice),
      onDone: finishSpeech,
      onStopped: finishSpeech,
      onError: finishSpeech,
    })
  })
  await Speech.stop()
}
