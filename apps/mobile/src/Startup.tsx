import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState, type ReactNode } from 'react'
import { Provider } from 'react-redux'
import ToastHost from './components/toast/ToastHost'
import Navigation from './navigation/Navigation'
import { useServices } from './services/ServicesContext'
import { openStore, type OpenedStore } from './store/openStore'
import ThemeProvider from './theme/ThemeProvider'
import { useAppFonts } from './theme/useAppFonts'

/** Holds the splash screen until fonts and data are ready. */
const Startup = ({ children }: { children?: ReactNode }) => {
  const services = useServices()
  const areFontsReady = useAppFonts()
  const [result, setResult] = useState<OpenedStore>()

  useEffect(() => {
    void openStore(services).then(setResult)
  }, [services])

  const isReady = areFontsReady && result !== undefined
  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <Provider store={result.store}>
      <ThemeProvider>
        <Navigation>{children}</Navigation>
        <ToastHost />
      </ThemeProvider>
    </Provider>
  )
}

export default Startup
