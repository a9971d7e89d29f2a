import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs'
import Touchable, { type TouchableProps } from '../components/Touchable'

/** Gives tabs the feedback and double tap handling of every other control. */
const TabButton = ({ href, ...props }: BottomTabBarButtonProps) => (
  <Touchable {...(props as TouchableProps)} />
)

export default TabButton
