import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { useServices } from '../services/ServicesContext'
import { useStoredPreferences } from '../store/preferences'
import { THEMES, ThemeContext } from './theme'

const ThemeProvider = ({ children }: { children: ReactNode }) => {
  const { systemAppearance } = useServices()
  const { appearance } = useStoredPreferences()
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance]

  useEffect(() => {
    systemAppearance.apply(appearance, theme.colors.background)
  }, [systemAppearance, appearance, theme])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}

export default ThemeProvider
