import type { TextStyle } from 'react-native'
import { getMaxFontScale, TEXT_STYLES } from '../../theme/typography'

/** The width of a digit of the display serif, relative to its font size. */
const DIGIT_WIDTH_EM = 0.62

/**
 * Returns the font size at which `text` fits `availableWidth` on one line.
 * `adjustsFontSizeToFit` does not apply to inputs, and would resize a counting
 * total on every frame.
 */
export const fitTextStyle = (
  variant: 'total' | 'amount',
  text: string,
  availableWidth: number,
  fontScale: number
): TextStyle => {
  const scale = Math.min(fontScale, getMaxFontScale(variant))
  const fittingSize = availableWidth / (text.length * DIGIT_WIDTH_EM * scale)
  return { fontSize: Math.min(TEXT_STYLES[variant].fontSize ?? 0, fittingSize) }
}
