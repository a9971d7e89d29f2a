import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DishTile from '../../components/DishTile'
import Icon from '../../components/Icon'
import Tag from '../../components/Tag'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import type { RecipeSummary } from '../../domain/recipes/recipe'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

const RecipeListItem = ({ recipe }: { recipe: RecipeSummary }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { formatDuration, formatServingCost } = useRecipeFormat()

  const source = t(`recipes.sources.${recipe.source}`)
  const servingCost = formatServingCost(recipe)
  const details = [
    recipe.totalMinutes && formatDuration(recipe.totalMinutes),
    recipe.cookCount > 0
      ? t('recipes.cookCount', { count: recipe.cookCount })
      : t('common.servingCount', { count: recipe.servings }),
  ].filter(Boolean)

  return (
    <Touchable
      aria-label={[
        recipe.title,
        recipe.isFavorite && t('recipes.favorite'),
        ...details,
        source,
        servingCost,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('RecipeDetail', { recipeId: recipe.id })
      }
      style={styles.card}
    >
      <DishTile title={recipe.title} imageUrl={recipe.imageUrl} size={76} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {recipe.title}
          </Text>
          {recipe.isFavorite && <Icon name="heart" size={18} color="accent" />}
        </View>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
        <View style={styles.tags}>
          <Tag label={source} />
          {servingCost !== null && <Tag tone="savings" label={servingCost} />}
        </View>
      </View>
    </Touchable>
  )
}

export default memo(RecipeListItem)

const useStyles = createStyleHook((colors) => ({
  card: {
    marginBottom: SPACING.md,
    padding: 10,
    paddingRight: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  tags: {
    marginTop: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
}))
