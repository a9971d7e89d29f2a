import * as Haptics from 'expo-haptics'

export type HapticPattern = 'selection' | 'stamp' | 'success' | 'error'

export interface HapticService {
  play(pattern: HapticPattern): void
}

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  stamp: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export const haptics: HapticService = {
  // A phone without a vibrator rejects, which needs no handling.
  play: (pattern) => void PLAYERS[pattern]().catch(() => undefined),
}
