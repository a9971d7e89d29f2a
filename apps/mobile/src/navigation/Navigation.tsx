import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useMemo, type ReactNode } from 'react'
import ModalHost from '../components/ModalHost'
import TimerOverlay from '../components/timers/TimerOverlay'
import { useDeviceRefresh } from '../hooks/useDeviceRefresh'
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh'
import { useTheme } from '../theme/theme'
import StackNavigator from './StackNavigator'

const Navigation = ({ children }: { children?: ReactNode }) => {
  const { scheme, colors } = useTheme()
  useDeviceRefresh()
  useEntitlementRefresh()

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.separator,
        notification: colors.accent,
      },
    }),
    [scheme, colors]
  )

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <ModalHost>
        <StackNavigator />
        {children}
      </ModalHost>
      <TimerOverlay />
    </NavigationContainer>
  )
}

export default Navigation
