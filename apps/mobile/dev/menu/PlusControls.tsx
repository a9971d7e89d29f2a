const PlusControls = (_props: { onDone: () => void }) => null

export default PlusControls
