const TimerOverlay = () => null

export default TimerOverlay
