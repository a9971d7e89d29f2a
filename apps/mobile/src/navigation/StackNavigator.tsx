import { createNativeStackNavigator } from '@react-navigation/native-stack'
import QueryFallback from '../components/QueryFallback'
import Screen from '../components/Screen'
import AiRecipeScreen from '../screens/AiRecipeScreen'
import CollectionImportScreen from '../screens/CollectionImportScreen'
import CookModeScreen from '../screens/CookModeScreen'
import HistoryScreen from '../screens/HistoryScreen'
import ImportRecipeScreen from '../screens/ImportRecipeScreen'
import IngredientPricesScreen from '../screens/IngredientPricesScreen'
import InsightsScreen from '../screens/InsightsScreen'
import LogMealScreen from '../screens/LogMealScreen'
import OnboardingScreen from '../screens/OnboardingScreen'
import PasteRecipeScreen from '../screens/PasteRecipeScreen'
import PaywallScreen from '../screens/PaywallScreen'
import PreferencesScreen from '../screens/PreferencesScreen'
import RecipeDetailScreen from '../screens/RecipeDetailScreen'
import RecipeEditorScreen from '../screens/RecipeEditorScreen'
import StampBookScreen from '../screens/StampBookScreen'
import { useGetIsOnboardedQuery } from '../store/onboarding'
import type { StackParamList } from './routes'
import TabNavigator from './TabNavigator'

const Stack = createNativeStackNavigator<StackParamList>()

const StackNavigator = () => {
  const isOnboardedQuery = useGetIsOnboardedQuery()
  if (isOnboardedQuery.data === undefined) {
    return (
      <Screen>
        <QueryFallback query={isOnboardedQuery} />
      </Screen>
    )
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboardedQuery.data ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="StampBook" component={StampBookScreen} />
          <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
          <Stack.Screen name="ImportRecipe" component={ImportRecipeScreen} />
          <Stack.Screen name="PasteRecipe" component={PasteRecipeScreen} />
          <Stack.Screen
            name="CollectionImport"
            component={CollectionImportScreen}
          />
          <Stack.Screen
            name="IngredientPrices"
            component={IngredientPricesScreen}
          />
          <Stack.Screen name="AiRecipe" component={AiRecipeScreen} />
          <Stack.Screen name="Preferences" component={PreferencesScreen} />
          {/* Not native modals, which would cover sheets, toasts and timers. */}
          <Stack.Group
            screenOptions={{
              animation: 'slide_from_bottom',
              gestureEnabled: false,
            }}
          >
            <Stack.Screen name="LogMeal" component={LogMealScreen} />
            <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
            <Stack.Screen
              name="CookMode"
              component={CookModeScreen}
              getId={({ params }) => params.recipeId}
            />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  )
}

export default StackNavigator
