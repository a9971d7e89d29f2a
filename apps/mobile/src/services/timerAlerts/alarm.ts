import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Platform, Vibration } from 'react-native'

/** The chime lasts a second; the silence after it lets a spoken "stop" be heard. */
const CHIME_INTERVAL_MS = 3000
const VIBRATION_DURATION_MS = 600

/**
 * Lets the alarm ignore iOS's silent switch. It is set once at launch, since a
 * later change of category would close the microphone of a voice session.
 */
export const configureAlarmAudio = async (): Promise<void> => {
  if (Platform.OS !== 'ios') return
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  })
}

export const startAlarm = (): (() => void) => {
  const player = createAudioPlayer(require('../../../assets/timer_alarm.wav'), {
    // Deactivating the audio session would also close the microphone.
    keepAudioSessionActive: true,
  })

  const playChime = async (): Promise<void> => {
    Vibration.vibrate(VIBRATION_DURATION_MS)
    try {
      if (player.currentTime > 0) await player.seekTo(0)
      player.play()
    } catch {
      // Playback fails during a call; the next chime tries again.
    }
  }

  void playChime()
  const intervalId = setInterval(playChime, CHIME_INTERVAL_MS)
  return () => {
    clearInterval(intervalId)
    Vibration.cancel()
    player.remove()
    player.release()
  }
}
