import { useNavigation } from '@react-navigation/native'
import type { PlannedMeal } from '../../domain/planner/planEntry'

export interface EntryNavigation {
  openCookMode(entry: PlannedMeal, recipeId: string): void
  openLogMeal(entry: PlannedMeal): void
}

/** Opens the screens that cook or log an entry, linked to that entry. */
export const useEntryNavigation = (): EntryNavigation => {
  const navigation = useNavigation()
  return {
    openCookMode: ({ id, servings }, recipeId) =>
      navigation.navigate('CookMode', { recipeId, servings, planEntryId: id }),
    openLogMeal: ({ id }) =>
      navigation.navigate('LogMeal', { planEntryId: id }),
  }
}
