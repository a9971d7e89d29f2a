import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { VoiceCommand } from '../../domain/cooking/voiceCommands'
import { useServices } from '../../services/ServicesContext'
import type {
  Utterance,
  VoiceActivity,
  VoiceFailure,
  VoiceSession,
} from '../../services/speech'

export interface VoiceControl {
  /** Null while voice is off. */
  activity: VoiceActivity | null
  failure: VoiceFailure | null
  hasEverStarted: boolean
  start(): Promise<void>
  stop(): void
  /** Does nothing while voice is off. */
  speak(utterance: Utterance): void
  clearFailure(): void
}

/** Owns the screen's voice session, which ends when the screen loses focus. */
export const useVoiceSession = (
  onCommand: (command: VoiceCommand) => void
): VoiceControl => {
  const { speech } = useServices()
  const [activity, setActivity] = useState<VoiceActivity | null>(null)
  const [failure, setFailure] = useState<VoiceFailure | null>(null)
  const [hasEverStarted, setHasEverStarted] = useState(false)
  const sessionRef = useRef<VoiceSession | null>(null)
  const isFocusedRef = useRef(false)

  const onCommandRef = useRef(onCommand)
  useEffect(() => {
    onCommandRef.current = onCommand
  })

  const stopVoice = useCallback((): void => {
    sessionRef.current?.stop()
    sessionRef.current = null
    setActivity(null)
  }, [])

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true
      return () => {
        isFocusedRef.current = false
        stopVoice()
      }
    }, [stopVoice])
  )

  const startVoice = async (): Promise<void> => {
    const availability = await speech.getAvailability()
    if (availability !== 'available') return setFailure(availability)
    if (!(await speech.requestPermission())) {
      return setFailure('permissionDenied')
    }
    if (!isFocusedRef.current || sessionRef.current) return

    setFailure(null)
    setHasEverStarted(true)
    setActivity('speaking')
    sessionRef.current = speech.startSession({
      onCommand: (command) => onCommandRef.current(command),
      onActivityChange: setActivity,
      onFailure: (sessionFailure) => {
        stopVoice()
        setFailure(sessionFailure)
      },
    })
  }

  return {
    activity,
    failure,
    hasEverStarted,
    start: startVoice,
    stop: stopVoice,
    speak: (utterance) => sessionRef.current?.speak(utterance),
    clearFailure: () => setFailure(null),
  }
}
