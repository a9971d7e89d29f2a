import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Card from '../../components/Card'
import AddToPlanSheet from '../../components/plan/AddToPlanSheet'
import IngredientList from '../../components/recipes/IngredientList'
import StepList from '../../components/recipes/StepList'
import Section from '../../components/Section'
import SectionHeader from '../../components/SectionHeader'
import Stepper from '../../components/Stepper'
import Text from '../../components/Text'
import { MAX_RECIPE_SERVINGS, type Recipe } from '../../domain/recipes/recipe'
import { scaleRecipe } from '../../domain/recipes/scaleRecipe'
import ActionSheet from './ActionSheet'
import CostHint from './CostHint'
import HeroScreen from './HeroScreen'
import IngredientCost from './IngredientCost'
import RecipeOverview from './RecipeOverview'
import { styles } from './styles'

const RecipeDetail = ({ recipe }: { recipe: Recipe }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [servings, setServings] = useState(recipe.servings)
  const [openSheet, setOpenSheet] = useState<'plan' | 'actions' | null>(null)
  const scaledRecipe = scaleRecipe(recipe, servings)
  const { id: recipeId, steps, ingredients } = scaledRecipe

  const closeSheet = (): void => setOpenSheet(null)
  const openEditor = (): void =>
    navigation.navigate('RecipeEditor', { recipeId })

  return (
    <HeroScreen
      recipe={recipe}
      onShowActions={() => setOpenSheet('actions')}
      footer={
        steps.length > 0 ? (
          <Button
            icon="play"
            label={t('recipes.detail.cook')}
            onPress={() =>
              navigation.navigate('CookMode', { recipeId, servings })
            }
          />
        ) : (
          <Button
            icon="add"
            label={t('recipes.detail.addSteps')}
            onPress={openEditor}
          />
        )
      }
    >
      <RecipeOverview recipe={recipe} scaledCost={scaledRecipe.cost.total} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="calendar-outline"
          label={t('recipes.detail.plan')}
          onPress={() => setOpenSheet('plan')}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          icon="checkmark"
          label={t('recipes.detail.log')}
          onPress={() => navigation.navigate('LogMeal', { recipeId, servings })}
          style={styles.action}
        />
      </View>

      <SectionHeader
        title={t('recipes.ingredients')}
        trailing={
          <Stepper
            label={t('common.servings')}
            value={servings}
            valueText={t('common.servingCount', { count: servings })}
            min={1}
            max={MAX_RECIPE_SERVINGS}
            onChange={setServings}
          />
        }
      />
      <CostHint recipe={scaledRecipe} />
      {ingredients.length > 0 ? (
        <IngredientList
          ingredients={ingredients}
          renderTrailing={(ingredient) => (
            <IngredientCost ingredient={ingredient} recipeCost={recipe.cost} />
          )}
        />
      ) : (
        <Card style={styles.placeholder}>
          <Text color="textMuted">{t('recipes.detail.noIngredients')}</Text>
          <Button
            isCompact
            variant="secondary"
            label={t('recipes.detail.addIngredients')}
            onPress={openEditor}
          />
        </Card>
      )}

      <Section title={t('recipes.steps')}>
        {steps.length > 0 ? (
          <StepList steps={steps} />
        ) : (
          <Card>
            <Text color="textMuted">{t('recipes.detail.noSteps')}</Text>
          </Card>
        )}
      </Section>

      {recipe.notes !== '' && (
        <Section title={t('recipes.notes')}>
          <Card>
            <Text selectable>{recipe.notes}</Text>
          </Card>
        </Section>
      )}

      {openSheet === 'plan' && (
        <AddToPlanSheet
          recipe={recipe}
          servings={servings}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'actions' && (
        <ActionSheet
          recipe={scaledRecipe}
          onEdit={openEditor}
          onClose={closeSheet}
        />
      )}
    </HeroScreen>
  )
}

export default RecipeDetail
