import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import StatTiles from '../../components/StatTiles'
import Tag from '../../components/Tag'
import Text from '../../components/Text'
import type { Recipe } from '../../domain/recipes/recipe'
import { sortTags } from '../../domain/recipes/tags'
import { useFormat } from '../../hooks/useFormat'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useGetRecipeUsageQuery } from '../../store/recipes'
import SourceLink from './SourceLink'
import { styles } from './styles'

interface Props {
  recipe: Recipe
  /** The cost of the chosen servings. */
  scaledCost: number | null
}

/** From this amount, in hundredths, a tile shows no decimals. */
const MIN_ROUNDED_SAVINGS = 10_000

/** A longer title would fill a small screen at the large size. */
const MAX_LARGE_TITLE_LENGTH = 48

const RecipeOverview = ({ recipe, scaledCost }: Props) => {
  const { t } = useTranslation()
  const { formatComputedMoney, formatMoney, formatRoundedMoney } = useFormat()
  const { formatDuration, formatServingCost, formatTag } = useRecipeFormat()
  const { data: usage } = useGetRecipeUsageQuery(recipe.id)

  const unknown = t('recipes.detail.unknown')
  const isEstimate = recipe.source === 'ai' && recipe.costEstimate !== null
  const formatSavings = (savings: number): string =>
    savings < MIN_ROUNDED_SAVINGS
      ? formatMoney(savings)
      : formatRoundedMoney(savings)
  const summary = [
    formatServingCost(recipe),
    usage?.mealCount && t('recipes.cookCount', { count: usage.mealCount }),
    recipe.skill && t(`common.skillLevels.${recipe.skill}`),
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <>
      <View style={styles.heading}>
        <View>
          <Text
            role="heading"
            variant={
              recipe.title.length > MAX_LARGE_TITLE_LENGTH
                ? 'section'
                : 'amount'
            }
          >
            {recipe.title}
          </Text>
          {summary !== '' && <Text color="textMuted">{summary}</Text>}
        </View>
        <View style={styles.tags}>
          <Tag label={t(`recipes.sources.${recipe.source}`)} />
          {sortTags(recipe.dietaryTags).map((tag) => (
            <Tag key={tag} label={formatTag(tag)} />
          ))}
          {!!recipe.sourceUrl && <SourceLink sourceUrl={recipe.sourceUrl} />}
        </View>
      </View>
      <StatTiles
        stats={[
          {
            label: t('recipes.detail.time'),
            value: recipe.totalMinutes
              ? formatDuration(recipe.totalMinutes)
              : unknown,
          },
          {
            label: t(
              isEstimate
                ? 'recipes.detail.estimatedCost'
                : 'recipes.detail.homeCost'
            ),
            value:
              scaledCost === null ? unknown : formatComputedMoney(scaledCost),
          },
          {
            label: t('recipes.detail.saved'),
            value: usage?.mealCount ? formatSavings(usage.savings) : unknown,
            color: usage?.savings ? 'savings' : undefined,
          },
        ]}
      />
    </>
  )
}

export default RecipeOverview
