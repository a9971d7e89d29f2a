import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { showToast } from '../../components/toast/showToast'
import type { Recipe } from '../../domain/recipes/recipe'
import { useConfirm } from '../../hooks/useConfirm'
import {
  useDeleteRecipeMutation,
  useGetRecipeUsageQuery,
} from '../../store/recipes'

/** Returns a function that names the effects, asks, deletes and goes back. */
export const useDeleteRecipe = ({
  id,
  title,
}: Recipe): (() => Promise<void>) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const [deleteRecipe] = useDeleteRecipeMutation()
  const { data: usage } = useGetRecipeUsageQuery(id)

  return async () => {
    const effects = [
      usage?.mealCount && t('recipes.delete.meals', { count: usage.mealCount }),
      usage?.planEntryCount &&
        t('recipes.delete.planEntries', { count: usage.planEntryCount }),
      t('recipes.delete.permanent'),
    ]
    const isConfirmed = await confirm({
      title: t('recipes.delete.title', { title }),
      message: effects.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed || !(await awaitWrite(deleteRecipe(id)))) return
    navigation.goBack()
    showToast({ title: t('recipes.detail.deleted') })
  }
}
