import { useTranslation } from 'react-i18next'
import ActionRow from '../../components/ActionRow'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import { showFailureToast } from '../../components/toast/showToast'
import type { Recipe } from '../../domain/recipes/recipe'
import { useServices } from '../../services/ServicesContext'
import { useDeleteRecipe } from './useDeleteRecipe'
import { useRecipeText } from './useRecipeText'

interface Props {
  recipe: Recipe
  onEdit: () => void
  onClose: () => void
}

const ActionSheet = ({ recipe, onEdit, onClose }: Props) => {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const formatRecipeText = useRecipeText()
  const confirmAndDelete = useDeleteRecipe(recipe)

  return (
    <Sheet title={recipe.title} onClose={onClose}>
      <RowGroup>
        <ActionRow
          title={t('recipes.detail.edit')}
          icon="create-outline"
          onPress={() => {
            onClose()
            onEdit()
          }}
        />
        <ActionRow
          title={t('recipes.detail.share')}
          icon="share-outline"
          onPress={() => {
            onClose()
            return sharing
              .shareText(formatRecipeText(recipe))
              .catch(() => showFailureToast('shareFailed'))
          }}
        />
        <ActionRow
          title={t('recipes.detail.delete')}
          isDestructive
          icon="trash-outline"
          onPress={() => {
            onClose()
            return confirmAndDelete()
          }}
        />
      </RowGroup>
    </Sheet>
  )
}

export default ActionSheet
