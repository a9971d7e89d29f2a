import type { SpeechService } from '../src/services/speech'

export const createFakeSpeech = (): SpeechService => ({})
