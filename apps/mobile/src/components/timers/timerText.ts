import { SECONDS_PER_HOUR } from '../../domain/cooking/durationVocabulary'
import type { Duration } from '../../domain/cooking/findDurations'
import {
  splitSeconds,
  type Timer,
  type StepTimerSource,
} from '../../domain/cooking/timer'
import { i18n } from '../../locales/i18n'

const UNITS = ['hours', 'minutes', 'seconds'] as const

/** Formats "1 h 30 min", or "1 hour 30 minutes" for speech. */
export const formatTimerLength = (
  totalSeconds: number,
  style: 'duration' | 'spokenDuration' = 'duration'
): string => {
  const counts = splitSeconds(totalSeconds)
  return UNITS.filter((unit) => counts[unit] > 0)
    .map((unit) => i18n.t(`cook.${style}.${unit}`, { count: counts[unit] }))
    .join(' ')
}

/** Formats "15 min", "20–25 min" or "45 min–1 h". */
export const formatDurationRange = ({ seconds, maxSeconds }: Duration) => {
  const from = formatTimerLength(seconds)
  if (maxSeconds === null) return from
  const lower = splitSeconds(seconds)
  const isInWholeMinutes =
    maxSeconds < SECONDS_PER_HOUR &&
    lower.seconds === 0 &&
    splitSeconds(maxSeconds).seconds === 0
  return i18n.t('cook.duration.range', {
    from: isInWholeMinutes ? lower.minutes : from,
    to: formatTimerLength(maxSeconds),
  })
}

export const formatTimerSource = (source: StepTimerSource): string =>
  i18n.t('cook.timers.source', {
    title: source.recipeTitle,
    step: source.stepIndex + 1,
  })

export const formatTimerSummary = (timer: Timer): string =>
  i18n.t('cook.timers.summary', {
    source: formatTimerSource(timer),
    duration: formatTimerLength(timer.durationSeconds),
  })
