import { i18n } from '../../locales/i18n'
import { showToast, type Toast } from './showToast'

/**
 * Creates a toast's Undo action for a database mutation. A failed undo offers
 * itself again, since nothing else can repeat it.
 */
export const createUndoAction = (
  startWrite: () => { unwrap(): Promise<unknown> },
  successTitle?: string
): Toast['action'] => {
  const runUndo = async (): Promise<void> => {
    try {
      await startWrite().unwrap()
      if (successTitle) showToast({ title: successTitle })
    } catch {
      showToast({
        tone: 'error',
        title: i18n.t('common.undoFailed'),
        action: { label: i18n.t('common.retry'), onPress: runUndo },
      })
    }
  }
  return { label: i18n.t('common.undo'), onPress: runUndo }
}
