import { showFailureToast } from './showToast'

/**
 * Awaits a database mutation and tells the cook if it failed. Resolves to its
 * result, or to null after a failure.
 */
export const awaitWrite = async <Data>(mutation: {
  unwrap(): Promise<Data>
}): Promise<{ data: Data } | null> => {
  try {
    return { data: await mutation.unwrap() }
  } catch {
    showFailureToast('saveFailed')
    return null
  }
}
