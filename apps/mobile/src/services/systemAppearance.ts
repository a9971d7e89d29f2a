import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'
import type { Preferences } from '../domain/preferences'

export interface SystemAppearanceService {
  /** Makes the window, keyboard, alerts and pickers follow the app's theme. */
  apply(appearance: Preferences['appearance'], backgroundColor: string): void
}

export const systemAppearance: SystemAppearanceService = {
  apply: (appearance, backgroundColor) => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    )
    void setBackgroundColorAsync(backgroundColor)
  },
}
