import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import RecipeFallback from '../../components/recipes/RecipeFallback'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import type { StackScreenProps } from '../../navigation/routes'
import { cookModeClosed } from '../../store/cookSession'
import { useAppDispatch } from '../../store/hooks'
import { useGetRecipeQuery } from '../../store/recipes'
import CookView from './CookView'

const CookModeScreen = ({
  navigation,
  route,
}: StackScreenProps<'CookMode'>) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { recipeId, servings, planEntryId } = route.params
  const recipeQuery = useGetRecipeQuery(recipeId)
  const recipe = recipeQuery.currentData

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(cookModeClosed(recipeId))
      }),
    [dispatch, navigation, recipeId]
  )

  const logMeal = (meal: { servings?: number; planEntryId?: string }): void => {
    if (navigation.isFocused()) {
      navigation.replace('LogMeal', { recipeId, ...meal })
    }
  }

  if (!recipe) return <RecipeFallback query={recipeQuery} exit="close" />

  if (recipe.steps.length > 0) {
    return (
      <CookView
        recipe={recipe}
        options={{ servings, planEntryId }}
        onLogMeal={logMeal}
      />
    )
  }

  return (
    <Screen header={<ScreenHeader exit="close" title={recipe.title} />}>
      <EmptyState
        icon="list-outline"
        title={t('cook.noSteps.title')}
        message={t('cook.noSteps.message')}
      >
        <Button
          label={t('cook.noSteps.edit')}
          onPress={() => navigation.navigate('RecipeEditor', { recipeId })}
        />
        <Button
          variant="secondary"
          label={t('cook.logMeal')}
          onPress={() => logMeal({ servings, planEntryId })}
        />
      </EmptyState>
    </Screen>
  )
}

export default CookModeScreen
