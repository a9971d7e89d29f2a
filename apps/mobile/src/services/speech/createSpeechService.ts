import type { SpeechService } from '.'

export const createSpeechService = (): SpeechService => ({})
