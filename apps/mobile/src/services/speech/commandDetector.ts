import {
  matchVoiceCommand,
  splitTranscript,
  type VoiceCommand,
} from '../../domain/cooking/voiceCommands'

/** A transcript that stays unchanged for this long ends an utterance. */
const UTTERANCE_GAP_MS = 800

export interface CommandDetector {
  addTranscript(transcript: string, isFinal: boolean): void
  dispose(): void
}

/**
 * Splits recognition results into utterances and reports their commands. Up to
 * iOS 17 one transcript grows with no final result, so silence splits it too.
 */
export const createCommandDetector = (
  onCommand: (command: VoiceCommand) => void
): CommandDetector => {
  let completedWordCount = 0
  let lastText = ''
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  const detectCommand = (words: string[], isComplete: boolean): void => {
    const hasGrown = words.length > completedWordCount
    const utterance = hasGrown ? words.slice(completedWordCount) : words
    const command = matchVoiceCommand(utterance, isComplete)
    if (command) onCommand(command)
  }

  return {
    addTranscript: (transcript, isFinal) => {
      const words = splitTranscript(transcript)
      const text = words.join(' ')
      if (!isFinal && text === lastText) return

      clearTimeout(timeoutId)
      if (isFinal) {
        detectCommand(words, true)
        completedWordCount = 0
        lastText = ''
        return
      }
      lastText = text
      timeoutId = setTimeout(() => {
        detectCommand(words, true)
        completedWordCount = words.length
      }, UTTERANCE_GAP_MS)
      detectCommand(words, false)
    },
    dispose: () => clearTimeout(timeoutId),
  }
}
