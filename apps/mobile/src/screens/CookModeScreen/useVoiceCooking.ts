import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { formatTimerLength } from '../../components/timers/timerText'
import { getTimerId } from '../../domain/cooking/timer'
import type { VoiceCommand } from '../../domain/cooking/voiceCommands'
import { formatSpokenIngredient } from '../../domain/cooking/spokenIngredient'
import type { IngredientDraft } from '../../domain/recipes/recipe'
import { useAppDispatch } from '../../store/hooks'
import {
  dismissFinishedTimers,
  startStepTimer,
  useCookTimers,
} from '../../store/timers'
import type { StepDetails } from './describeStep'
import { useVoiceSession, type VoiceControl } from './useVoiceSession'

interface Options {
  /** Null on the finish page. */
  step: StepDetails | null
  ingredients: IngredientDraft[]
  language: string | null
  /** Returns false when there is no page in that direction. */
  moveByOffset(offset: 1 | -1): boolean
}

/** Reads each step aloud and carries out voice commands. */
export const useVoiceCooking = ({
  step,
  ingredients,
  language,
  moveByOffset,
}: Options): VoiceControl => {
  const { t, i18n } = useTranslation()
  const dispatch = useAppDispatch()
  const timers = useCookTimers()

  const speakMessage = (text: string): void =>
    voice.speak({ text, language: i18n.language })

  const speakStep = (): void =>
    step
      ? voice.speak({ text: step.text, language })
      : speakMessage(t('cook.voice.spoken.finished'))

  const speakIngredients = (): void => {
    const listed = step?.ingredients.length ? step.ingredients : ingredients
    if (listed.length === 0) return speakMessage(t('cook.ingredients.empty'))
    const lines = listed.map((line) => formatSpokenIngredient(line, language))
    voice.speak({ text: lines.join('. '), language })
  }

  const startNextTimer = (): void => {
    const candidates = (step?.timers ?? []).map(({ source }) => ({
      source,
      status: timers.find(({ id }) => id === getTimerId(source))?.status,
    }))
    if (candidates.length === 0) {
      return speakMessage(t('cook.voice.spoken.noTimer'))
    }
    const next = candidates.find(({ status }) => status !== 'running')
    if (!next) return speakMessage(t('cook.voice.spoken.timerRunning'))

    dispatch(startStepTimer(next.source))
    const { durationSeconds } = next.source
    speakMessage(
      next.status === 'paused'
        ? t('cook.voice.spoken.timerResumed')
        : t('cook.voice.spoken.timerStarted', {
            duration: formatTimerLength(durationSeconds, 'spokenDuration'),
          })
    )
  }

  const commandHandlers: Record<VoiceCommand, () => unknown> = {
    'next step': () => moveByOffset(1) || speakStep(),
    'previous step': () => moveByOffset(-1) || speakStep(),
    repeat: speakStep,
    ingredients: speakIngredients,
    'start timer': startNextTimer,
    stop: () => {
      if (dispatch(dismissFinishedTimers()) === 0) voice.stop()
    },
  }
  const voice = useVoiceSession((command) => commandHandlers[command]())

  const isVoiceOn = voice.activity !== null
  const readStep = useEffectEvent(speakStep)
  useEffect(() => {
    if (isVoiceOn) readStep()
  }, [isVoiceOn, step?.index])

  // Focus stays on Back or Next, so a screen reader would miss the new step.
  const announceStep = useEffectEvent(() => {
    if (step && !isVoiceOn)
      AccessibilityInfo.announceForAccessibility(step.text)
  })
  useEffect(() => announceStep(), [step?.index])

  return voice
}
