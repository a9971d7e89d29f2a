import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import DishTile from '../../components/DishTile'
import Text from '../../components/Text'
import type { Recipe } from '../../domain/recipes/recipe'
import { styles } from './styles'

interface Props {
  recipe: Recipe
  onLogMeal: () => void
}

const FinishPage = ({ recipe, onLogMeal }: Props) => {
  const { t } = useTranslation()
  return (
    <>
      <DishTile
        title={recipe.title}
        imageUrl={recipe.imageUrl}
        size={128}
        style={styles.finishTile}
      />
      <Text role="heading" variant="title" align="center">
        {t('cook.finished.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t('cook.finished.message')}
      </Text>
      <Button
        icon="checkmark"
        label={t('cook.logMeal')}
        onPress={onLogMeal}
        style={styles.finishButton}
      />
    </>
  )
}

export default FinishPage
