const VoiceControls = (_props: { onDone: () => void }) => null

export default VoiceControls
