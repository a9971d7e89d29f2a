import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors'

export interface Theme {
  scheme: 'light' | 'dark'
  colors: Colors
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
}

export const ThemeContext = createContext(THEMES.light)

export const useTheme = (): Theme => useContext(ThemeContext)

/** Builds a style sheet for each palette; the hook returns the current one. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): (() => Styles) => {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  }
  return function useStyles() {
    return styleSheets[useTheme().scheme]
  }
}
