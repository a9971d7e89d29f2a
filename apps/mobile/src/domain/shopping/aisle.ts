/** In the order of the list. */
export const AISLES = [
  'produce',
  'bakery',
  'meatAndFish',
  'dairy',
  'pantry',
  'spices',
  'frozen',
  'drinks',
  'household',
  'other',
] as const

export type Aisle = (typeof AISLES)[number]
