import { PortalProvider } from '@gorhom/portal'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { Provider } from 'react-redux'
import ToastHost from './components/toast/ToastHost'
import Navigation from './navigation/Navigation'
import RecoveryScreen from './screens/RecoveryScreen'
import { useServices } from './services/ServicesContext'
import { openStore } from './store/openStore'
import type { AppStore } from './store/store'
import ThemeProvider from './theme/ThemeProvider'
import { useAppFonts } from './theme/useAppFonts'

/** Holds the splash screen until fonts and data are ready, or offers recovery. */
const Startup = ({ children }: { children?: ReactNode }) => {
  const services = useServices()
  const areFontsReady = useAppFonts()
  const [store, setStore] = useState<AppStore>()
  const [failure, setFailure] = useState<{ error: unknown }>()

  const tryOpenStore = useCallback(
    () =>
      openStore(services).then(setStore, (error: unknown) =>
        setFailure({ error })
      ),
    [services]
  )

  useEffect(() => {
    void tryOpenStore()
  }, [tryOpenStore])

  const isReady = areFontsReady && (store ?? failure) !== undefined
  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null

  if (!store) {
    return (
      <PortalProvider>
        <RecoveryScreen error={failure?.error} onRetry={tryOpenStore} />
        <ToastHost />
      </PortalProvider>
    )
  }

  return (
    <Provider store={store}>
      <ThemeProvider>
        <Navigation>{children}</Navigation>
        <ToastHost />
      </ThemeProvider>
    </Provider>
  )
}

export default Startup
