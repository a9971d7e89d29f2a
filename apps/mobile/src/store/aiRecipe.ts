import type { SerializedError } from '@reduxjs/toolkit'
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query'
import {
  serverApi,
  type GenerateRecipeApiArg,
  type GenerationErrorCode,
  type GenerationErrorResponse,
  type GenerationRequest,
} from '../api/generated'
import { parseGeneratedRecipe, type AiInput } from '../domain/plus/aiRecipe'
import { joinDiet, splitDiet } from '../domain/plus/diet'
import { grantsPlus } from '../domain/plus/entitlement'
import type { RecipeDraft } from '../domain/recipes/recipe'
import type { StoreDependencies } from './databaseApi'
import { preferencesChanged } from './preferences'
import type { AppThunk, RootState } from './store'

const AI_TIMEOUT_MS = 30_000

export type AiFailure =
  | 'offline'
  | 'timeout'
  | 'rateLimited'
  | 'dailyLimit'
  | 'invalidOutput'
  | 'purchaseRefused'
  | 'storeUnavailable'
  | 'unavailable'

export type AiResult =
  | { status: 'generated'; draft: RecipeDraft }
  | { status: 'failed'; failure: AiFailure }
  | { status: 'cancelled' }

export type AiRequest =
  | { status: 'needsPlus' | 'needsConsent' | 'offline' }
  | { status: 'started'; result: Promise<AiResult>; cancel(): void }

const FAILURES_BY_CODE: Partial<Record<GenerationErrorCode, AiFailure>> = {
  daily_limit_reached: 'dailyLimit',
  invalid_output: 'invalidOutput',
  invalid_request: 'invalidOutput',
}

const FAILURES_BY_STATUS: Record<number, AiFailure> = {
  401: 'purchaseRefused',
  403: 'purchaseRefused',
  429: 'rateLimited',
  504: 'timeout',
}

const classifyError = (
  error: FetchBaseQueryError | SerializedError
): AiFailure => {
  if (!('status' in error)) return 'unavailable'
  switch (error.status) {
    case 'CUSTOM_ERROR':
      return error.error as AiFailure
    case 'FETCH_ERROR':
      return 'offline'
    case 'TIMEOUT_ERROR':
      return 'timeout'
    case 'PARSING_ERROR':
      return FAILURES_BY_STATUS[error.originalStatus] ?? 'unavailable'
    default: {
      const code = (error.data as GenerationErrorResponse | null)?.error
      const failure = code && FAILURES_BY_CODE[code]
      return failure ?? FAILURES_BY_STATUS[error.status] ?? 'unavailable'
    }
  }
}

const createErrorResult = (failure: AiFailure) =>
  ({ error: { status: 'CUSTOM_ERROR', error: failure } }) as const

const findUnmetRequirement = (
  { entitlement, preferences }: RootState,
  now: Date
): 'needsPlus' | 'needsConsent' | null => {
  if (!grantsPlus(entitlement.cached, now)) return 'needsPlus'
  return preferences.aiConsent ? null : 'needsConsent'
}

// Replaces the generated endpoint, which checks neither Plus nor consent.
const { generateRecipe } = serverApi.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    generateRecipe: build.mutation<unknown, GenerateRecipeApiArg>({
      queryFn: async ({ generationRequest }, api, _options, baseQuery) => {
        const { clock, entitlements } = (api.extra as StoreDependencies)
          .services
        const proof = await entitlements
          .getPurchaseProof()
          .catch(() => undefined)
        if (proof === undefined) return createErrorResult('storeUnavailable')
        if (proof === null) return createErrorResult('purchaseRefused')

        const state = api.getState() as RootState
        if (api.signal.aborted || findUnmetRequirement(state, clock.getNow())) {
          return createErrorResult('unavailable')
        }

        // `meta` holds the request and its proof, so it must not reach an action.
        const { data, error } = await baseQuery({
          url: '/ai/recipe',
          method: 'POST',
          headers: { Authorization: proof },
          body: generationRequest,
        })
        return error ? { error } : { data }
      },
    }),
  }),
}).endpoints

const startRequest =
  (generationRequest: GenerationRequest): AppThunk<AiRequest> =>
  (dispatch) => {
    const request = dispatch(
      generateRecipe.initiate({ generationRequest }, { track: false })
    )
    let abortResult: AiResult | undefined
    const abortRequest = (result: AiResult): void => {
      abortResult ??= result
      request.abort()
    }
    // The deadline covers the store's proof as well as the HTTP request.
    const timeoutId = setTimeout(
      () => abortRequest({ status: 'failed', failure: 'timeout' }),
      AI_TIMEOUT_MS
    )

    const result = request.then(({ data, error }): AiResult => {
      clearTimeout(timeoutId)
      if (abortResult) return abortResult
      if (error) return { status: 'failed', failure: classifyError(error) }
      const draft = parseGeneratedRecipe(data, generationRequest)
      return draft
        ? { status: 'generated', draft }
        : { status: 'failed', failure: 'invalidOutput' }
    })
    const cancel = (): void => abortRequest({ status: 'cancelled' })
    return { status: 'started', result, cancel }
  }

/** Sends `input` and the cook's preferences, but only with Plus and consent. */
export const requestAiRecipe =
  (input: AiInput): AppThunk<AiRequest> =>
  (dispatch, getState, { services }) => {
    const requirement = findUnmetRequirement(
      getState(),
      services.clock.getNow()
    )
    if (requirement) return { status: requirement }
    if (!services.network.isOnline()) return { status: 'offline' }

    const { preferences } = getState()
    const { skill, currency } = preferences
    // A restored backup can hold blank tags, which the server refuses.
    const dietaryTags = joinDiet(splitDiet(preferences.dietaryTags))
    return dispatch(startRequest({ ...input, dietaryTags, skill, currency }))
  }

export const setAiConsent =
  (aiConsent: boolean): AppThunk =>
  (dispatch, _getState, { services }) => {
    const aiConsentAt = aiConsent ? services.clock.getNow().toISOString() : null
    dispatch(preferencesChanged({ aiConsent, aiConsentAt }))
  }
