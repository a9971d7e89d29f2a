import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native'
import type { StackParamList } from '../../navigation/routes'

const DRAFT_SOURCE_ROUTES: string[] = [
  'ImportRecipe',
  'PasteRecipe',
  'AiRecipe',
] satisfies (keyof StackParamList)[]

/**
 * Replaces the editor, and the screens under it that made its draft, with the
 * detail of `recipeId`. A shared link opens over any screen, and that one stays.
 */
export const replaceWithDetail =
  (recipeId: string) =>
  (state: NavigationState): NavigationAction => {
    const keptRoutes = state.routes.slice(0, -1)
    while (DRAFT_SOURCE_ROUTES.includes(keptRoutes.at(-1)?.name ?? '')) {
      keptRoutes.pop()
    }
    return CommonActions.reset({
      index: keptRoutes.length,
      routes: [
        ...keptRoutes,
        { name: 'RecipeDetail', params: { recipeId } },
      ] as PartialState<NavigationState>['routes'],
    })
  }
