import type { VoiceCommand } from '../../domain/cooking/voiceCommands'

export type VoiceAvailability =
  | 'available'
  | 'unsupportedDevice'
  /** Android can download the on-device English model. */
  | 'languageNotInstalled'
  | 'noOfflineVoice'
  /** The check itself failed. */
  | 'unconfirmed'

export type VoiceFailure =
  | Exclude<VoiceAvailability, 'available'>
  | 'permissionDenied'
  /** iOS's Dictation is off, or its English model is not installed. */
  | 'dictationDisabled'

/** `paused` lasts while the app is in the background or the microphone is busy. */
export type VoiceActivity = 'speaking' | 'listening' | 'paused'

export interface VoiceListener {
  onCommand(command: VoiceCommand): void
  onActivityChange(activity: VoiceActivity): void
  /** The session has ended by itself. */
  onFailure(failure: VoiceFailure): void
}

export interface Utterance {
  text: string
  /** A BCP 47 tag. Null selects the device's language. */
  language: string | null
}

export interface VoiceSession {
  /** Replaces any speech in progress. Recognition is off until it is done. */
  speak(utterance: Utterance): void
  stop(): void
}

/** Recognition and synthesis that run entirely on the device. */
export interface SpeechService {
  /** Never rejects, and asks for no permission. */
  getAvailability(): Promise<VoiceAvailability>
  requestPermission(): Promise<boolean>
  /** Resolves when Android's download has finished or has been scheduled. */
  downloadLanguage(): Promise<void>
  /** Listens for commands until the session stops or fails. */
  startSession(listener: VoiceListener): VoiceSession
}
