/** Steps of the 4 pt grid. `lg` is the screen gutter. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const RADII = { tile: 12, card: 16, largeCard: 22, pill: 999 }

export const MIN_TOUCH_SIZE = 44
export const BUTTON_HEIGHT = 50

/** Bottom padding that lets a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88
