import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { i18n } from './locales/i18n'
import CrashScreen from './screens/CrashScreen'
import type { Services } from './services/services'
import { ServicesContext } from './services/ServicesContext'
import Startup from './Startup'
import { THEMES, ThemeContext } from './theme/theme'

void preventAutoHideAsync()

interface Props {
  services: Services
  /** Rendered over the screens, with access to the store and navigation. */
  children?: ReactNode
}

const App = ({ services, children }: Props) => {
  // Until the preferences are read, the theme follows the system.
  const systemTheme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light']

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <ThemeContext value={systemTheme}>
                <StatusBar style="auto" />
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={services.crashReports.reportRenderError}
                >
                  <Startup>{children}</Startup>
                </ErrorBoundary>
              </ThemeContext>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default App

const styles = StyleSheet.create({ root: { flex: 1 } })
