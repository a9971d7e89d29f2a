import { View, type ViewProps } from 'react-native'
import { RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'

const Card = ({ style, ...props }: ViewProps) => {
  const styles = useStyles()
  return <View style={[styles.card, style]} {...props} />
}

export default Card

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}))
