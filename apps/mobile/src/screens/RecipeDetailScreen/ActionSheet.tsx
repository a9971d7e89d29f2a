import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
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
        <Row
          title={t('recipes.detail.edit')}
          leading={<IconBadge name="create-outline" />}
          trailing={null}
          onPress={() => {
            onClose()
            onEdit()
          }}
        />
        <Row
          title={t('recipes.detail.share')}
          leading={<IconBadge name="share-outline" />}
          trailing={null}
          onPress={() => {
            onClose()
            return sharing
              .shareText(formatRecipeText(recipe))
              .catch(() => showFailureToast('shareFailed'))
          }}
        />
        <Row
          title={t('recipes.detail.delete')}
          titleColor="danger"
          leading={<IconBadge name="trash-outline" tone="danger" />}
          trailing={null}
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
