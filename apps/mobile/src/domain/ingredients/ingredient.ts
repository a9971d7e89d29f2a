export interface ParsedIngredient {
  /** The line exactly as it was typed, pasted or imported. */
  originalLine: string
  /** The amount, or the lower bound of a range. Null when the line has none. */
  quantity: number | null
  /** The upper bound of a range. */
  quantityMax: number | null
  /** A canonical unit, or '' when the line has none. */
  unit: string
  name: string
  /** The size of one counted item, such as "14 oz". It is never scaled. */
  packageSize: string | null
  preparation: string | null
}

export interface GroupedIngredient extends ParsedIngredient {
  group: string | null
}

export type QuantityRange = { quantity: number; quantityMax: number | null }

export type Amount = Pick<
  ParsedIngredient,
  'quantity' | 'quantityMax' | 'unit' | 'packageSize'
>

/** A value read from the start of a text, and the text that follows it. */
export interface Match<Value> {
  value: Value
  rest: string
}
