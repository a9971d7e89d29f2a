import type { DishGlyph } from '../domain/dishGlyph'

const SHARED_COLORS = {
  savingsCard: '#17452F',
  onSavingsCard: '#FFFFFF',
  onSavingsCardMuted: '#BFE3CD',
  savingsCardBar: '#4E8769',
  savingsCardHighlight: '#F5A15F',
}

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F6F4F0',
  surface: '#FFFFFF',
  /** A selected segment or another surface that lies on `fill`. */
  surfaceRaised: '#FFFFFF',
  fill: '#ECE8E1',
  separator: '#E2DDD4',
  /** The border of an empty control or stamp slot. */
  outline: '#948E84',
  text: '#1F1D1A',
  textMuted: '#6B665E',
  accent: '#B8480F',
  onAccent: '#FFFFFF',
  accentSoft: '#FCEBDD',
  savings: '#1B6E45',
  savingsSoft: '#E2F2E8',
  danger: '#C0261D',
  dangerSoft: '#FBE9E7',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Colors = Record<ColorName, string>

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#141413',
  surface: '#222220',
  surfaceRaised: '#4A4844',
  fill: '#31302D',
  separator: '#393835',
  outline: '#78746C',
  text: '#F5F0E8',
  textMuted: '#A9A59D',
  accent: '#F5A15F',
  onAccent: '#26160A',
  accentSoft: '#3D2A1B',
  savings: '#6FD39B',
  savingsSoft: '#1B3327',
  danger: '#FF8A80',
  dangerSoft: '#3F211E',
}

const HUES = {
  rust: { light: '#B8480F', dark: '#F5A15F' },
  amber: { light: '#B4691B', dark: '#EFB566' },
  red: { light: '#B03A3A', dark: '#F29595' },
  olive: { light: '#8F7A12', dark: '#D9C65E' },
  green: { light: '#3C8247', dark: '#85CF91' },
  teal: { light: '#2A7A8F', dark: '#78C5D9' },
  violet: { light: '#7A55A5', dark: '#BFA1E5' },
}

/** The colour of each dish glyph; its tile is a tint of the same colour. */
export const DISH_HUES: Record<DishGlyph, { light: string; dark: string }> = {
  pizza: HUES.red,
  taco: HUES.olive,
  hamburger: HUES.amber,
  noodles: HUES.amber,
  pasta: HUES.olive,
  'pot-steam': HUES.rust,
  'bowl-mix': HUES.teal,
  rice: HUES.violet,
  leaf: HUES.green,
  'cake-variant': HUES.violet,
  cookie: HUES.amber,
  'bread-slice': HUES.amber,
  fish: HUES.teal,
  'food-drumstick': HUES.rust,
  'food-steak': HUES.red,
  'egg-fried': HUES.olive,
  carrot: HUES.green,
  'silverware-fork-knife': HUES.rust,
}
