import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
})
