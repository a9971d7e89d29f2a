import RecipeFallback from '../../components/recipes/RecipeFallback'
import type { StackScreenProps } from '../../navigation/routes'
import { useGetRecipeQuery } from '../../store/recipes'
import RecipeDetail from './RecipeDetail'

const RecipeDetailScreen = ({ route }: StackScreenProps<'RecipeDetail'>) => {
  const query = useGetRecipeQuery(route.params.recipeId)
  const recipe = query.currentData
  return recipe ? (
    // An edit of the servings resets the stepper.
    <RecipeDetail key={`${recipe.id} ${recipe.servings}`} recipe={recipe} />
  ) : (
    <RecipeFallback query={query} />
  )
}

export default RecipeDetailScreen
