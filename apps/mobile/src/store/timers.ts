import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { z } from 'zod'
import {
  createPausedTimer,
  createRunningTimer,
  getRemainingMs,
  getTimerId,
  isTimerDue,
  timerSchema,
  type Timer,
  type StepTimerSource,
} from '../domain/cooking/timer'
import type { TimerAlertPermission } from '../services/timerAlerts'
import { useAppSelector } from './hooks'
import { backupRestored } from './lifecycle'
import type { AppThunk, RootState } from './store'

const SNOOZE_DURATION_MS = 60_000

export const timersStateSchema = z.object({ items: z.array(timerSchema) })

interface TimersState extends z.infer<typeof timersStateSchema> {
  permission: TimerAlertPermission
}

const initialState: TimersState = { items: [], permission: 'granted' }

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: {
    timerSaved: (state, { payload: timer }: PayloadAction<Timer>) => {
      const index = state.items.findIndex(({ id }) => id === timer.id)
      if (index === -1) state.items.push(timer)
      else state.items[index] = timer
    },
    timerRemoved: (state, { payload: timerId }: PayloadAction<string>) => {
      state.items = state.items.filter(({ id }) => id !== timerId)
    },
    timersElapsed: (state, { payload: now }: PayloadAction<number>) => {
      for (const timer of state.items) {
        if (isTimerDue(timer, now)) timer.status = 'finished'
      }
    },
    permissionRead: (state, action: PayloadAction<TimerAlertPermission>) => {
      state.permission = action.payload
    },
  },
  extraReducers: (builder) =>
    builder.addCase(backupRestored, (state) => {
      state.items = []
    }),
})

const { timersElapsed, permissionRead } = timersSlice.actions
export const { timerSaved, timerRemoved } = timersSlice.actions

export const useCookTimers = (): Timer[] =>
  useAppSelector((state) => state.timers.items)

const updatePermission =
  (method: 'getPermission' | 'requestPermission'): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const permission = await services.timerAlerts[method]().catch(
      () => 'notificationsDenied' as const
    )
    dispatch(permissionRead(permission))
  }

export const refreshTimerPermission = () => updatePermission('getPermission')

/** Starts the timer for `source`, or resumes it. A running one is unchanged. */
export const startStepTimer =
  (source: StepTimerSource): AppThunk =>
  (dispatch, getState, { services }) => {
    const timerId = getTimerId(source)
    const timer = getState().timers.items.find(({ id }) => id === timerId)
    if (timer?.status === 'running') return

    const now = services.clock.getNow().getTime()
    const remainingMs =
      timer?.status === 'paused' ? timer.remainingMs : undefined
    dispatch(timerSaved(createRunningTimer(source, now, remainingMs)))
    void dispatch(updatePermission('requestPermission'))
  }

export const pauseStepTimer =
  (timer: Timer): AppThunk =>
  (dispatch, _getState, { services }) => {
    const remainingMs = getRemainingMs(timer, services.clock.getNow().getTime())
    if (remainingMs === 0) return
    dispatch(timerSaved(createPausedTimer(timer, remainingMs)))
  }

const selectFinishedTimers = (state: RootState): Timer[] =>
  state.timers.items.filter(({ status }) => status === 'finished')

/** Runs each finished timer for one more minute. */
export const snoozeFinishedTimers =
  (): AppThunk =>
  (dispatch, getState, { services }) => {
    const now = services.clock.getNow().getTime()
    for (const timer of selectFinishedTimers(getState())) {
      dispatch(timerSaved(createRunningTimer(timer, now, SNOOZE_DURATION_MS)))
    }
  }

/** Returns the number of timers that were dismissed. */
export const dismissFinishedTimers =
  (): AppThunk<number> => (dispatch, getState) => {
    const finishedTimers = selectFinishedTimers(getState())
    for (const { id } of finishedTimers) dispatch(timerRemoved(id))
    return finishedTimers.length
  }

export const finishDueTimers =
  (): AppThunk =>
  (dispatch, getState, { services }) => {
    const now = services.clock.getNow().getTime()
    if (getState().timers.items.some((timer) => isTimerDue(timer, now))) {
      dispatch(timersElapsed(now))
    }
  }
