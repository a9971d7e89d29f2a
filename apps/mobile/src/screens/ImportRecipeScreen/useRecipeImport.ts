import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { serverApi, type ImportErrorCode } from '../../api/generated'
import { createImportedDraft } from '../../domain/imports/importedRecipe'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import { useServices } from '../../services/ServicesContext'
import { useAppDispatch } from '../../store/hooks'

export const IMPORT_TIMEOUT_MS = 10_000

const CAUSES_BY_ERROR_CODE = {
  invalid_url: 'invalidUrl',
  invalid_request: 'invalidUrl',
  request_too_large: 'invalidUrl',
  no_recipe: 'noRecipe',
  blocked_by_site: 'blockedBySite',
  page_not_found: 'pageNotFound',
  page_too_large: 'pageTooLarge',
  too_many_redirects: 'tooManyRedirects',
  site_unreachable: 'siteUnreachable',
  timeout: 'timeout',
  rate_limited: 'rateLimited',
  server_busy: 'serverBusy',
  internal_error: 'serverError',
} as const satisfies Record<ImportErrorCode, string>

export type FailureCause =
  | (typeof CAUSES_BY_ERROR_CODE)[ImportErrorCode]
  | 'offline'
  | 'serverUnreachable'

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; url: string }
  | { status: 'failed'; url: string; cause: FailureCause }

interface RecipeImport {
  state: ImportState
  startImport(url: string): Promise<void>
  /** Cancels a running import and clears a failure. */
  resetImport(): void
}

const getFailureCause = (error: object): FailureCause => {
  const { status, data } = error as {
    status?: unknown
    data?: { error?: ImportErrorCode }
  }
  if (status === 'FETCH_ERROR') return 'serverUnreachable'
  // A proxy in front of the server answers with a body of its own.
  return (data?.error && CAUSES_BY_ERROR_CODE[data.error]) ?? 'serverError'
}

export const useRecipeImport = (
  onImported: (draft: RecipeDraft) => void
): RecipeImport => {
  const dispatch = useAppDispatch()
  const { network } = useServices()
  const [state, setState] = useState<ImportState>({ status: 'idle' })
  const requestRef = useRef<{ abort(): void } | null>(null)

  const resetImport = useCallback((): void => {
    requestRef.current?.abort()
    requestRef.current = null
    setState({ status: 'idle' })
  }, [])
  // A late draft would replace whichever screen is on top, such as a new share.
  useFocusEffect(useCallback(() => resetImport, [resetImport]))

  const startImport = async (url: string): Promise<void> => {
    if (requestRef.current) return
    if (!network.isOnline()) {
      setState({ status: 'failed', url, cause: 'offline' })
      return
    }

    const request = dispatch(
      serverApi.endpoints.importRecipe.initiate(
        { importRequest: { url } },
        { track: false }
      )
    )
    requestRef.current = request
    setState({ status: 'reading', url })
    // React Native's fetch drops an abort's reason, so the timeout is kept here.
    const timeoutId = setTimeout(() => {
      resetImport()
      setState({ status: 'failed', url, cause: 'timeout' })
    }, IMPORT_TIMEOUT_MS)

    const { data, error } = await request
    clearTimeout(timeoutId)
    if (requestRef.current !== request) return
    requestRef.current = null
    if (data) onImported(createImportedDraft(data, url))
    else
      setState({ status: 'failed', url, cause: getFailureCause(error ?? {}) })
  }

  return { state, startImport, resetImport }
}
