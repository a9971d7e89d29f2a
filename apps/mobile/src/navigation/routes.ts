import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { CalendarDay } from '../domain/calendar'
import type { RecipeDraft } from '../domain/recipes/recipe'
import type { MealSource } from '../domain/savings/prefill'

export type TabParamList = {
  Home: undefined
  Recipes: undefined
  Planner: { weekStart: CalendarDay } | undefined
  Shopping: { weekStart: CalendarDay } | undefined
  Settings: undefined
}

export type StackParamList = {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  LogMeal: MealSource | undefined
  History: undefined
  Insights: undefined
  StampBook: undefined
  RecipeDetail: { recipeId: string }
  /** `recipeId` edits a recipe; `draft` prefills a new one. */
  RecipeEditor: { recipeId?: string; draft?: RecipeDraft } | undefined
  PasteRecipe: { sourceUrl?: string; text?: string } | undefined
  ImportRecipe: { url?: string } | undefined
  CollectionImport: undefined
  IngredientPrices: undefined
  CookMode: { recipeId: string; servings?: number; planEntryId?: string }
  AiRecipe: undefined
  Preferences: undefined
  /** `next` opens after a purchase. */
  Paywall: { next?: 'AiRecipe' } | undefined
}

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackParamList {}
  }
}
