import { i18n } from '../../locales/i18n'
import { showToast } from './showToast'

export type StartWrite = () => { unwrap(): Promise<unknown> }

/**
 * Runs a database mutation that no control on screen can repeat. Its failure
 * toast offers to run it again.
 */
export const runWriteWithRetry = async (
  startWrite: StartWrite,
  titles: { failure: string; success?: string }
): Promise<void> => {
  try {
    await startWrite().unwrap()
    if (titles.success) showToast({ title: titles.success })
  } catch {
    showToast({
      tone: 'error',
      title: titles.failure,
      action: {
        label: i18n.t('common.retry'),
        onPress: () => runWriteWithRetry(startWrite, titles),
      },
    })
  }
}
