import { getAvailableVoicesAsync, type Voice } from 'expo-speech'
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { VoiceAvailability } from '.'
import { OnDeviceSpeech } from '../../../modules/on-device-speech'
import { rankByLanguage } from '../../domain/cooking/language'
import { locale } from '../locale'

export const DEFAULT_RECOGNITION_LOCALE = 'en-US'

/** Below this level, Android treats on-device recognition as a preference. */
const MIN_ANDROID_API_LEVEL = 33

export const VOICE_LIST_TIMEOUT_MS = 10_000

const hasAndroidRecognizer = (): boolean =>
  Platform.OS === 'android' &&
  Platform.Version >= MIN_ANDROID_API_LEVEL &&
  Recognition.supportsOnDeviceRecognition()

/** Returns an English locale that is confirmed to be recognised on the device. */
export const findRecognitionLocale = async (): Promise<string | null> => {
  if (Platform.OS === 'android' && !hasAndroidRecognizer()) return null

  const { installedLocales } = await Recognition.getSupportedLocales({})
  const candidates = rankByLanguage(
    installedLocales.map((language) => ({ language })),
    'en',
    [`en-${locale.getLocale().regionCode}`, DEFAULT_RECOGNITION_LOCALE]
  )
  for (const { language } of candidates) {
    // On iOS, installedLocales includes locales that need Apple's servers.
    const isOnDevice =
      Platform.OS === 'android' ||
      (await OnDeviceSpeech.supportsOnDeviceRecognition(language))
    if (isOnDevice) return language
  }
  return null
}

export const getMissingLocaleReason = () =>
  hasAndroidRecognizer() ? 'languageNotInstalled' : 'unsupportedDevice'

/** expo-speech never answers once Android has recreated the activity. */
const listVoices = (): Promise<Voice[]> =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No voice list in ${VOICE_LIST_TIMEOUT_MS} ms`)),
      VOICE_LIST_TIMEOUT_MS
    )
    getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId))
  })

export const listOfflineVoices = async (): Promise<Voice[]> => {
  const voices = await listVoices()
  // AVSpeechSynthesizer lists only voices that are on the device.
  if (Platform.OS === 'ios') return voices
  const identifiers = await OnDeviceSpeech.getOfflineVoiceIdentifiers()
  return voices.filter(({ identifier }) => identifiers.includes(identifier))
}

/** Selects a voice for `language`, else for the device's, else for English. */
export const selectVoice = (
  voices: Voice[],
  language: string | null
): Voice | undefined => {
  const deviceTag = locale.getLocale().languageTag
  const tags = [language ?? deviceTag, deviceTag, DEFAULT_RECOGNITION_LOCALE]
  return tags.flatMap((tag) => rankByLanguage(voices, tag, tags))[0]
}

export const getAvailability = async (): Promise<VoiceAvailability> => {
  try {
    if (!(await findRecognitionLocale())) return getMissingLocaleReason()
    const voice = selectVoice(await listOfflineVoices(), null)
    return voice ? 'available' : 'noOfflineVoice'
  } catch {
    return 'unconfirmed'
  }
}
