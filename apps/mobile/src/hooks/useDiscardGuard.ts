import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfirm } from './useConfirm'
import { useSingleFlight } from './useSingleFlight'

/**
 * Asks before the screen closes while `isDirty`. Call the returned function
 * after a save, before navigating, to leave without the question.
 */
export const useDiscardGuard = (isDirty: boolean): (() => void) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const isLeavingAllowed = useRef(false)

  const [confirmDiscard] = useSingleFlight(async (leave: () => void) => {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    })
    if (isConfirmed) leave()
  })

  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action)
    if (isLeavingAllowed.current) leave()
    else void confirmDiscard(leave)
  })

  return () => {
    isLeavingAllowed.current = true
  }
}
