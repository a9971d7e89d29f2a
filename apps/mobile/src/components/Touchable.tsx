import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useSingleFlight } from '../hooks/useSingleFlight'

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style'
> {
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
}

const PRESSED_STYLE = { opacity: 0.6 }
const DISABLED_STYLE = { opacity: 0.4 }

/** The base of every control: a button role and pressed feedback. */
const Touchable = ({ onPress, style, ...props }: TouchableProps) => {
  const [handlePress] = useSingleFlight(onPress)
  return (
    <Pressable
      role="button"
      onPress={() => void handlePress()}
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
