import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DishTile from '../../components/DishTile'
import Notice from '../../components/Notice'
import IngredientList from '../../components/recipes/IngredientList'
import StepList from '../../components/recipes/StepList'
import Section from '../../components/Section'
import StatTiles, { type Stat } from '../../components/StatTiles'
import Tag from '../../components/Tag'
import Text from '../../components/Text'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import { useFormat } from '../../hooks/useFormat'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { styles } from './styles'

const RecipePreview = ({ draft }: { draft: RecipeDraft }) => {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const { formatDuration, formatTag } = useRecipeFormat()
  const { title, totalMinutes, servings, costEstimate } = draft

  const stats = [
    totalMinutes !== null && {
      label: t('plus.ai.result.time'),
      value: formatDuration(totalMinutes),
    },
    servings !== null && {
      label: t('common.servings'),
      value: String(servings),
    },
    costEstimate !== null && {
      label: t('plus.ai.result.cost'),
      value: formatMoney(costEstimate),
    },
  ].filter((stat): stat is Stat => stat !== false)

  return (
    <>
      <View style={styles.previewHeading}>
        <DishTile title={title} size={72} />
        <Text role="heading" variant="amount" align="center">
          {title}
        </Text>
        <View style={styles.tags}>
          <Tag icon="sparkles" label={t('recipes.sources.ai')} />
          {draft.dietaryTags.map((tag) => (
            <Tag key={tag} label={formatTag(tag)} />
          ))}
        </View>
      </View>
      <StatTiles stats={stats} />
      <Notice message={t('plus.ai.result.caution')} />
      <Section title={t('recipes.ingredients')}>
        <IngredientList ingredients={draft.ingredients} />
      </Section>
      <Section title={t('recipes.steps')}>
        <StepList steps={draft.steps} />
      </Section>
    </>
  )
}

export default RecipePreview
