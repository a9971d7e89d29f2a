import Row from '../../src/components/Row'
import RowGroup from '../../src/components/RowGroup'
import { VOICE_COMMANDS } from '../../src/domain/cooking/voiceCommands'
import { useServices } from '../../src/services/ServicesContext'
import type { FakeSpeech } from '../fakeSpeech'

/** Emits voice commands. A development build uses the real microphone instead. */
const VoiceControls = ({ onDone }: { onDone: () => void }) => {
  const speech: Partial<FakeSpeech> = useServices().speech
  if (!speech.emitCommand) return null

  return (
    <RowGroup
      title="Say"
      footer="Commands are heard in Cook Mode, with the microphone on."
    >
      {VOICE_COMMANDS.map((command) => (
        <Row
          key={command}
          title={`“${command}”`}
          onPress={() => {
            speech.emitCommand?.(command)
            onDone()
          }}
        />
      ))}
    </RowGroup>
  )
}

export default VoiceControls
