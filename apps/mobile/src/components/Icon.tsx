import Ionicons from '@expo/vector-icons/Ionicons'
import type { ColorName } from '../theme/colors'
import { useTheme } from '../theme/theme'

export type IconName = keyof typeof Ionicons.glyphMap

interface Props {
  name: IconName
  size?: number
  color?: ColorName
}

/** A decorative icon; the control around it carries the label. */
const Icon = ({ name, size = 22, color = 'text' }: Props) => {
  const { colors } = useTheme()
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
      testID="icon"
    />
  )
}

export default Icon
