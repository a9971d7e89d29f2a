import type { Voice } from 'expo-speech'
import { AppState } from 'react-native'
import type { Utterance, VoiceActivity, VoiceListener, VoiceSession } from '.'
import type { TaskQueue } from '../../domain/taskQueue'
import { acquireAudioSession } from './audioSession'
import { listOfflineVoices, selectVoice } from './availability'
import { listenForCommands } from './listenForCommands'
import { speakText } from './speakText'

/**
 * Alternates between speaking and listening, so it never hears itself. Each
 * task on `enqueueTask` starts once the last has released microphone and speaker.
 */
export const startVoiceSession = (
  listener: VoiceListener,
  enqueueTask: TaskQueue
): VoiceSession => {
  let controller = new AbortController()
  let isStopped = false
  let activity: VoiceActivity | undefined
  let pendingUtterance: Utterance | null = null
  let offlineVoices: Voice[] | undefined
  let releaseAudioSession: (() => void) | undefined

  const sessionListener: VoiceListener = {
    onCommand: listener.onCommand,
    onActivityChange: (nextActivity) => {
      activity = nextActivity
      listener.onActivityChange(nextActivity)
    },
    onFailure: (failure) => {
      stopSession()
      listener.onFailure(failure)
    },
  }

  const speakThenListen = async (signal: AbortSignal): Promise<void> => {
    if (signal.aborted) return
    releaseAudioSession ??= acquireAudioSession()

    if (pendingUtterance) {
      const { text, language } = pendingUtterance
      sessionListener.onActivityChange('speaking')
      offlineVoices ??= await listOfflineVoices()
      if (signal.aborted) return
      const voice = selectVoice(offlineVoices, language)
      if (!voice) return sessionListener.onFailure('noOfflineVoice')

      await speakText(text, voice, signal)
      if (signal.aborted) return
      pendingUtterance = null
    }
    await listenForCommands(sessionListener, signal)
  }

  /** Aborts the current activity and, in the foreground, starts the next. */
  const restartActivity = (): void => {
    if (isStopped) return
    controller.abort()
    if (AppState.currentState === 'background') {
      return sessionListener.onActivityChange('paused')
    }
    controller = new AbortController()
    const { signal } = controller
    enqueueTask(() => speakThenListen(signal)).catch(() => {
      if (!signal.aborted) sessionListener.onFailure('unconfirmed')
    })
  }

  const subscription = AppState.addEventListener('change', (state) => {
    const isResuming = state === 'active' && activity === 'paused'
    if (state === 'background' || isResuming) restartActivity()
  })

  const stopSession = (): void => {
    if (isStopped) return
    isStopped = true
    controller.abort()
    subscription.remove()
    void enqueueTask(async () => releaseAudioSession?.())
  }

  restartActivity()

  return {
    speak: (utterance) => {
      pendingUtterance = utterance
      restartActivity()
    },
    stop: stopSession,
  }
}
