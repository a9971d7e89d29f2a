import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard'
import { useSingleFlight } from '../hooks/useSingleFlight'

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'onPressIn' | 'style'
> {
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
}

const PRESSED_STYLE = { opacity: 0.6 }
const DISABLED_STYLE = { opacity: 0.4 }

/** The base of every control: a button role, feedback and double tap handling. */
const Touchable = ({ onPress, style, ...props }: TouchableProps) => {
  const [handlePress] = useSingleFlight(onPress)
  const pressHandlers = useDoubleTapGuard(handlePress)
  return (
    <Pressable
      role="button"
      {...pressHandlers}
      style={({ pressed }) => [
        style,
        pressed && PRESSED_STYLE,
        props.disabled && DISABLED_STYLE,
      ]}
      {...props}
    />
  )
}

export default Touchable
