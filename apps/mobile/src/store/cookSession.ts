import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { z } from 'zod'
import {
  cookSessionSchema,
  SESSION_LIFETIME_MS,
  type CookSession,
} from '../domain/cooking/cookSession'
import { backupRestored } from './lifecycle'
import type { AppThunk } from './store'

export const cookSessionStateSchema = z.object({
  /** By recipe id, so that a main and a side dish each keep their step. */
  sessions: z.record(z.string(), cookSessionSchema),
  /** The recipe on screen in Cook Mode. It is still set after a kill. */
  openRecipeId: z.string().nullable(),
})

const initialState: z.infer<typeof cookSessionStateSchema> = {
  sessions: {},
  openRecipeId: null,
}

export const cookSessionSlice = createSlice({
  name: 'cookSession',
  initialState,
  reducers: {
    sessionSaved: (state, { payload }: PayloadAction<CookSession>) => {
      state.sessions[payload.recipeId] = payload
      state.openRecipeId = payload.recipeId
    },
    /** Keeps the session only if the cook left in the middle of the recipe. */
    cookModeClosed: (state, { payload: recipeId }: PayloadAction<string>) => {
      if (state.openRecipeId === recipeId) state.openRecipeId = null
      if (state.sessions[recipeId]?.stepText === null) {
        delete state.sessions[recipeId]
      }
    },
    sessionRemoved: (state, { payload: recipeId }: PayloadAction<string>) => {
      delete state.sessions[recipeId]
    },
  },
  extraReducers: (builder) =>
    builder.addCase(backupRestored, () => initialState),
})

const { sessionSaved, sessionRemoved } = cookSessionSlice.actions
export const { cookModeClosed } = cookSessionSlice.actions

/** Returns the session for `recipeId`, unless it has expired. */
export const getCookSession =
  (recipeId: string): AppThunk<CookSession | undefined> =>
  (_dispatch, getState, { services }) => {
    const { cookSession, timers } = getState()
    const session = cookSession.sessions[recipeId]
    if (!session) return undefined
    const ageMs = services.clock.getNow().getTime() - session.updatedAt
    const hasTimer = timers.items.some((timer) => timer.recipeId === recipeId)
    return ageMs <= SESSION_LIFETIME_MS || hasTimer ? session : undefined
  }

/** Saves the session on screen and removes those that have expired. */
export const saveCookSession =
  (session: Omit<CookSession, 'updatedAt'>): AppThunk =>
  (dispatch, getState, { services }) => {
    const updatedAt = services.clock.getNow().getTime()
    dispatch(sessionSaved({ ...session, updatedAt }))
    for (const recipeId of Object.keys(getState().cookSession.sessions)) {
      if (!dispatch(getCookSession(recipeId))) {
        dispatch(sessionRemoved(recipeId))
      }
    }
  }

/** Returns the session that was on screen when the app was killed. */
export const getInterruptedSession =
  (): AppThunk<CookSession | undefined> => (dispatch, getState) => {
    const { openRecipeId } = getState().cookSession
    return openRecipeId ? dispatch(getCookSession(openRecipeId)) : undefined
  }
