import { Text as NativeText, type TextProps } from 'react-native'
import type { ColorName } from '../theme/colors'
import { useTheme } from '../theme/theme'
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography'

interface Props extends TextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'center' | 'right'
  /** Gives every digit the same width, for columns of amounts and timers. */
  isTabular?: boolean
}

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: Props) => {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  )
}

export default Text
