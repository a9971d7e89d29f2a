import type { TextStyle } from 'react-native'

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  serif: 'Fraunces_400Regular',
  serifSemibold: 'Fraunces_600SemiBold',
}

const createTextStyle = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number
): TextStyle => ({ fontFamily, fontSize, lineHeight })

export const TEXT_STYLES = {
  total: createTextStyle(FONTS.serifSemibold, 48, 56),
  title: createTextStyle(FONTS.serifSemibold, 32, 40),
  amount: createTextStyle(FONTS.serifSemibold, 28, 36),
  section: createTextStyle(FONTS.serifSemibold, 22, 28),
  headline: createTextStyle(FONTS.semibold, 17, 22),
  body: createTextStyle(FONTS.regular, 16, 21),
  bodyStrong: createTextStyle(FONTS.semibold, 16, 21),
  callout: createTextStyle(FONTS.medium, 14, 19),
  caption: createTextStyle(FONTS.regular, 13, 18),
  captionStrong: createTextStyle(FONTS.semibold, 13, 18),
  tag: createTextStyle(FONTS.semibold, 12, 16),
  tab: createTextStyle(FONTS.medium, 11, 14),
  label: {
    ...createTextStyle(FONTS.semibold, 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof TEXT_STYLES

/** Text that is already large grows less, as in the platforms' type scales. */
export const getMaxFontScale = (variant: TextVariant): number =>
  (TEXT_STYLES[variant].fontSize ?? 0) >= 22 ? 1.4 : 2
