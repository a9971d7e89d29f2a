import { useTranslation } from 'react-i18next'
import { useServices } from '../services/ServicesContext'

export interface ConfirmRequest {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

/** Returns a function that asks a yes-or-no question in a system alert. */
export const useConfirm = (): ((
  request: ConfirmRequest
) => Promise<boolean>) => {
  const { t } = useTranslation()
  const { dialogs } = useServices()

  return async ({ confirmLabel, cancelLabel, isDestructive, ...text }) => {
    const choice = await dialogs.show({
      ...text,
      cancelLabel: cancelLabel ?? t('common.cancel'),
      actions: [{ value: 'confirm', label: confirmLabel, isDestructive }],
    })
    return choice !== null
  }
}
