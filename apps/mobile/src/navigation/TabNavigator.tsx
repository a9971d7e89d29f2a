import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon from '../components/Icon'
import Text from '../components/Text'
import TimerDock from '../components/timers/TimerDock'
import { useCookSessionResume } from '../hooks/useCookSessionResume'
import { useIncomingShares } from '../hooks/useIncomingShares'
import HomeScreen from '../screens/HomeScreen'
import PlannerScreen from '../screens/PlannerScreen'
import RecipesScreen from '../screens/RecipesScreen'
import SettingsScreen from '../screens/SettingsScreen'
import ShoppingScreen from '../screens/ShoppingScreen'
import type { TabParamList } from './routes'
import TabButton from './TabButton'

const Tab = createBottomTabNavigator<TabParamList>()

const TAB_BAR_HEIGHT = 56

const TABS = {
  Home: { icon: 'home', labelKey: 'home' },
  Recipes: { icon: 'book', labelKey: 'recipes' },
  Planner: { icon: 'calendar', labelKey: 'planner' },
  Shopping: { icon: 'cart', labelKey: 'shopping' },
  Settings: { icon: 'settings', labelKey: 'settings' },
} as const

const TabNavigator = () => {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  useCookSessionResume()
  useIncomingShares()

  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <TimerDock />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={({ route }) => {
        const { icon, labelKey } = TABS[route.name]
        const label = t(`common.tabs.${labelKey}`)
        return {
          title: label,
          headerShown: false,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarLabelPosition: 'below-icon',
          tabBarAccessibilityLabel: label,
          tabBarButton: (props) => <TabButton {...props} />,
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? icon : `${icon}-outline`}
              size={24}
              color={focused ? 'accent' : 'textMuted'}
            />
          ),
          tabBarLabel: ({ focused }) => (
            <Text
              variant="tab"
              color={focused ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          ),
        }
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="Planner" component={PlannerScreen} />
      <Tab.Screen name="Shopping" component={ShoppingScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}

export default TabNavigator
