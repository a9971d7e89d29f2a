import type { VoiceCommand } from '../src/domain/cooking/voiceCommands'
import type {
  SpeechService,
  VoiceActivity,
  VoiceAvailability,
  VoiceFailure,
  VoiceListener,
} from '../src/services/speech'

export interface FakeSpeech extends SpeechService {
  /** Every text that was read aloud, oldest first. */
  spokenTexts: string[]
  isSessionActive(): boolean
  setAvailability(availability: VoiceAvailability): void
  setPermissionGranted(isGranted: boolean): void
  emitCommand(command: VoiceCommand): void
  emitActivity(activity: VoiceActivity): void
  emitFailure(failure: VoiceFailure): void
}

/** Speech ends at once, and commands arrive through `emitCommand`. */
export const createFakeSpeech = (): FakeSpeech => {
  const spokenTexts: string[] = []
  let availability: VoiceAvailability = 'available'
  let isPermissionGranted = true
  let listener: VoiceListener | null = null

  return {
    getAvailability: async () => availability,
    requestPermission: async () => isPermissionGranted,
    downloadLanguage: async () => {
      availability = 'available'
    },
    startSession: (sessionListener) => {
      listener = sessionListener
      return {
        speak: ({ text }) => {
          spokenTexts.push(text)
          listener?.onActivityChange('listening')
        },
        stop: () => {
          listener = null
        },
      }
    },

    spokenTexts,
    isSessionActive: () => listener !== null,
    setAvailability: (value) => {
      availability = value
    },
    setPermissionGranted: (isGranted) => {
      isPermissionGranted = isGranted
    },
    emitCommand: (command) => listener?.onCommand(command),
    emitActivity: (activity) => listener?.onActivityChange(activity),
    emitFailure: (failure) => {
      listener?.onFailure(failure)
      listener = null
    },
  }
}
