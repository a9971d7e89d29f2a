import { skipToken } from '@reduxjs/toolkit/query'
import RecipeFallback from '../../components/recipes/RecipeFallback'
import { EMPTY_RECIPE_DRAFT } from '../../domain/recipes/recipe'
import type { StackScreenProps } from '../../navigation/routes'
import { useGetRecipeQuery } from '../../store/recipes'
import RecipeForm from './RecipeForm'

const RecipeEditorScreen = ({ route }: StackScreenProps<'RecipeEditor'>) => {
  const { recipeId, draft = EMPTY_RECIPE_DRAFT } = route.params ?? {}
  const query = useGetRecipeQuery(recipeId ?? skipToken)

  if (recipeId === undefined) return <RecipeForm draft={draft} />
  if (!query.currentData) return <RecipeFallback query={query} />
  return (
    <RecipeForm key={recipeId} recipeId={recipeId} draft={query.currentData} />
  )
}

export default RecipeEditorScreen
