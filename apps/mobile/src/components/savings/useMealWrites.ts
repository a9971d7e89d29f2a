import { useTranslation } from 'react-i18next'
import type { MealInput } from '../../domain/savings/meal'
import { isStampAwarded, MAX_STAMPS_PER_DAY } from '../../domain/savings/stamps'
import { useFormat } from '../../hooks/useFormat'
import { useServices } from '../../services/ServicesContext'
import {
  useDeleteMealMutation,
  useRestoreMealMutation,
  useSaveMealMutation,
} from '../../store/meals'
import { awaitWrite } from '../toast/awaitWrite'
import { createUndoAction } from '../toast/createUndoAction'
import { showToast } from '../toast/showToast'

/** Each write reports its result to the cook and resolves to its success. */
export interface MealWrites {
  saveMeal(input: MealInput, isNew: boolean): Promise<boolean>
  deleteMeal(mealId: string): Promise<boolean>
}

export const useMealWrites = (): MealWrites => {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const { formatMoney } = useFormat()
  const [saveMeal] = useSaveMealMutation()
  const [deleteMeal] = useDeleteMealMutation()
  const [restoreMeal] = useRestoreMealMutation()

  return {
    saveMeal: async (input, isNew) => {
      const result = await awaitWrite(saveMeal(input))
      if (!result) return false

      const { savings, stampOutcome } = result.data
      if (isStampAwarded(stampOutcome)) haptics.play('stamp')
      showToast({
        title: t('savings.toast.saved', { amount: formatMoney(savings) }),
        message: t(`savings.toast.stamp.${stampOutcome}`, {
          limit: MAX_STAMPS_PER_DAY,
        }),
        action: isNew
          ? createUndoAction(
              () => deleteMeal(input.id),
              t('savings.toast.logUndone')
            )
          : undefined,
      })
      return true
    },

    deleteMeal: async (mealId) => {
      const result = await awaitWrite(deleteMeal(mealId))
      const meal = result?.data
      if (meal) {
        const { name } = meal
        showToast({
          title: t('savings.toast.deleted', { name }),
          action: createUndoAction(
            () => restoreMeal(meal),
            t('savings.toast.restored', { name })
          ),
        })
      }
      return result !== null
    },
  }
}
