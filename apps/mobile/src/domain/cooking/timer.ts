import { z } from 'zod'
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './durationVocabulary'

const MILLISECONDS_PER_SECOND = 1000

/** A timer that ended longer than this before the app was opened stays silent. */
const MAX_RINGING_DELAY_MS = 10 * SECONDS_PER_MINUTE * MILLISECONDS_PER_SECOND

const timerSourceSchema = z.object({
  recipeId: z.string(),
  recipeTitle: z.string(),
  stepIndex: z.int().nonnegative(),
  durationSeconds: z.int().positive(),
})

const timerBaseSchema = timerSourceSchema.extend({ id: z.string() })

// A running timer stores its end in epoch milliseconds, not a countdown, so it
// stays correct while the app is suspended or killed.
export const timerSchema = z.discriminatedUnion('status', [
  timerBaseSchema.extend({
    status: z.enum(['running', 'finished']),
    endsAt: z.number(),
  }),
  timerBaseSchema.extend({
    status: z.literal('paused'),
    remainingMs: z.number().nonnegative(),
  }),
])

export type StepTimerSource = z.infer<typeof timerSourceSchema>
export type Timer = z.infer<typeof timerSchema>

/** Each duration of a step has at most one timer. */
export const getTimerId = (source: StepTimerSource): string =>
  `${source.recipeId}-${source.stepIndex}-${source.durationSeconds}`

const getTimerBase = (source: StepTimerSource) => ({
  id: getTimerId(source),
  recipeId: source.recipeId,
  recipeTitle: source.recipeTitle,
  stepIndex: source.stepIndex,
  durationSeconds: source.durationSeconds,
})

export const getRemainingMs = (timer: Timer, now: number): number => {
  if (timer.status === 'paused') return timer.remainingMs
  return timer.status === 'finished' ? 0 : Math.max(0, timer.endsAt - now)
}

export const getCountdownSeconds = (timer: Timer, now: number): number =>
  Math.ceil(getRemainingMs(timer, now) / MILLISECONDS_PER_SECOND)

export const createRunningTimer = (
  source: StepTimerSource,
  now: number,
  remainingMs = source.durationSeconds * MILLISECONDS_PER_SECOND
): Timer => ({
  ...getTimerBase(source),
  status: 'running',
  endsAt: now + remainingMs,
})

export const createPausedTimer = (
  source: StepTimerSource,
  remainingMs: number
): Timer => ({ ...getTimerBase(source), status: 'paused', remainingMs })

export const isTimerDue = (timer: Timer, now: number): boolean =>
  timer.status === 'running' && timer.endsAt <= now

/** `openedAt` is when the app last came to the foreground. */
export const isTimerRinging = (timer: Timer, openedAt: number): boolean =>
  timer.status === 'finished' && timer.endsAt > openedAt - MAX_RINGING_DELAY_MS

export const splitSeconds = (totalSeconds: number) => ({
  hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
  minutes: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
  seconds: totalSeconds % SECONDS_PER_MINUTE,
})

const padDigits = (value: number): string => String(value).padStart(2, '0')

/** Formats "0:45", "12:48" or "1:05:00". */
export const formatRemainingTime = (totalSeconds: number): string => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds)
  const clockText = [hours, minutes, seconds].map(padDigits).join(':')
  return clockText.replace(/^00:/, '').replace(/^0/, '')
}
