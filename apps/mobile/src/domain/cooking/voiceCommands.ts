export const VOICE_COMMANDS = [
  'next step',
  'previous step',
  'repeat',
  'stop',
  'ingredients',
  'start timer',
] as const

export type VoiceCommand = (typeof VOICE_COMMANDS)[number]

/** Distinctive enough to be obeyed anywhere in an utterance. */
const PHRASE_PATTERNS: [RegExp, VoiceCommand][] = [
  [/\bnext step\b/, 'next step'],
  [/\bprevious step\b/, 'previous step'],
  [/\bstart (?:the |a )?timer\b/, 'start timer'],
]

/** Common in kitchen talk, so obeyed only as a whole utterance. */
const UTTERANCE_PATTERNS: [RegExp, VoiceCommand][] = [
  [/^repeat(?: that| step)?$/, 'repeat'],
  [/^stop$/, 'stop'],
  [/^(?:(?:read|what are) )?(?:the )?ingredients$/, 'ingredients'],
]

const COURTESY_PATTERN = /^(?:ok|okay|please) | please$/g

export const splitTranscript = (transcript: string): string[] =>
  transcript.toLowerCase().match(/[\p{L}\p{N}'’]+/gu) ?? []

/**
 * Returns the command in the `words` of one utterance. Until `isComplete`,
 * "stop" may still become "stop stirring", so only phrases match.
 */
export const matchVoiceCommand = (
  words: string[],
  isComplete: boolean
): VoiceCommand | null => {
  const text = words.join(' ').replace(COURTESY_PATTERN, '')
  const patterns = isComplete
    ? [...PHRASE_PATTERNS, ...UTTERANCE_PATTERNS]
    : PHRASE_PATTERNS
  return patterns.find(([pattern]) => pattern.test(text))?.[1] ?? null
}
