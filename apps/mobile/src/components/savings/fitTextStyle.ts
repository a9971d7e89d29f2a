import type { TextStyle } from 'react-native'
import { getMaxFontScale, TEXT_STYLES } from '../../theme/typography'

/** Character widths of the display serif, relative to its font size. */
const SEPARATOR_WIDTH_EM = 0.28
const CHARACTER_WIDTH_EM = 0.63

const estimateWidthEm = (text: string): number =>
  [...text].reduce(
    (width, character) =>
      width +
      (/[.,\s]/.test(character) ? SEPARATOR_WIDTH_EM : CHARACTER_WIDTH_EM),
    0
  )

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
  const fittingSize = availableWidth / (estimateWidthEm(text) * scale)
  return { fontSize: Math.min(TEXT_STYLES[variant].fontSize ?? 0, fittingSize) }
}
