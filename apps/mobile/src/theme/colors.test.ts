import { DARK_COLORS, LIGHT_COLORS } from './colors'

const getLuminance = (hexColor) => {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hexColor.slice(start, start + 2), 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const getContrast = (first, second) => {
  const values = [first, second].map((color) => getLuminance(color) + 0.05)
  return Math.max(...values) / Math.min(...values)
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_scheme, colors) => {
  test.each([
    ['text', 'surfaceRaised'],
    ['textMuted', 'background'],
    ['textMuted', 'surface'],
    ['textMuted', 'fill'],
    ['accent', 'background'],
    ['accent', 'accentSoft'],
    ['onAccent', 'accent'],
    ['savings', 'savingsSoft'],
    ['danger', 'dangerSoft'],
    ['onSavingsCardMuted', 'savingsCard'],
  ])('gives %s on %s a contrast of 4.5', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background])
    expect(contrast).toBeGreaterThanOrEqual(4.5)
  })
})
