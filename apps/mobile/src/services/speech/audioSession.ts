import {
  ExpoSpeechRecognitionModule as Recognition,
  type SetCategoryOptions,
} from 'expo-speech-recognition'
import { Platform } from 'react-native'
import { OnDeviceSpeech } from '../../../modules/on-device-speech'

/** Unlike iOS's default category, this one ignores the silent switch. */
export const VOICE_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
}

/** During a call, iOS refuses audio session changes; each start repeats them. */
const tryAudioSessionChange = (applyChange: () => void): void => {
  try {
    applyChange()
  } catch {}
}

/** Configures iOS's audio session for voice; the result restores it. */
export const acquireAudioSession = (): (() => void) => {
  if (Platform.OS !== 'ios') return () => undefined

  const previousCategory = Recognition.getAudioSessionCategoryAndOptionsIOS()
  tryAudioSessionChange(() => Recognition.setCategoryIOS(VOICE_CATEGORY))
  tryAudioSessionChange(() => OnDeviceSpeech.allowHapticsDuringRecording())

  return () => {
    tryAudioSessionChange(() =>
      Recognition.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      })
    )
    tryAudioSessionChange(() => Recognition.setCategoryIOS(previousCategory))
  }
}
