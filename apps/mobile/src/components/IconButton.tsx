import { View } from 'react-native'
import type { ColorName } from '../theme/colors'
import { MIN_TOUCH_SIZE } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface Props {
  icon: IconName
  label: string
  onPress: () => unknown
  color?: ColorName
  /** Draws the icon on a neutral circle. */
  isFilled?: boolean
  isDisabled?: boolean
}

const IconButton = ({
  icon,
  label,
  onPress,
  isFilled,
  color = isFilled ? 'text' : 'accent',
  isDisabled,
}: Props) => {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={isFilled && styles.circle}>
        <Icon name={icon} size={isFilled ? 20 : 24} color={color} />
      </View>
    </Touchable>
  )
}

export default IconButton

const useStyles = createStyleHook((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}))
