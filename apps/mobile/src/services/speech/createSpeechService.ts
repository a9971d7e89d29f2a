import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition'
import type { SpeechService } from '.'
import { createTaskQueue } from '../../domain/taskQueue'
import { DEFAULT_RECOGNITION_LOCALE, getAvailability } from './availability'
import { startVoiceSession } from './voiceSession'

export const createSpeechService = (): SpeechService => {
  const audioQueue = createTaskQueue()
  return {
    getAvailability,
    // On-device recognition needs no permission beyond the microphone.
    requestPermission: async () =>
      (await Recognition.requestMicrophonePermissionsAsync()).granted,
    downloadLanguage: async () => {
      await Recognition.androidTriggerOfflineModelDownload({
        locale: DEFAULT_RECOGNITION_LOCALE,
      })
    },
    startSession: (listener) => startVoiceSession(listener, audioQueue),
  }
}
