export type SpeechService = object
