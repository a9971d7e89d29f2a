import { i18n } from '../../locales/i18n'
import { runWriteWithRetry, type StartWrite } from './runWriteWithRetry'
import type { Toast } from './showToast'

/** Creates a toast's Undo action for a database mutation. */
export const createUndoAction = (
  startWrite: StartWrite,
  successTitle?: string
): Toast['action'] => ({
  label: i18n.t('common.undo'),
  onPress: () =>
    runWriteWithRetry(startWrite, {
      failure: i18n.t('common.undoFailed'),
      success: successTitle,
    }),
})
