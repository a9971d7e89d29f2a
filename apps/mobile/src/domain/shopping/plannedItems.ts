import type { CalendarDay } from '../calendar'
import type { Amount } from '../ingredients/ingredient'
import { getIngredientKey, needsPrice } from '../ingredients/ingredientKey'
import { canonicalizeUnit, isCountUnit } from '../ingredients/units'
import { scaleAmount } from '../money/currency'
import type { DailyQuantity, PlannedItem } from './shoppingItem'

/** One ingredient of one plan entry, unscaled. */
export interface PlannedLine extends Amount {
  name: string
  /** The cost typed in the recipe. */
  cost: number | null
  date: CalendarDay
  plannedServings: number
  recipeId: string
  recipeTitle: string
  recipeServings: number
}

export interface ShoppingCheck extends DailyQuantity {
  ingredientKey: string
  unit: string
}

/** Absorbs floating-point error, so that three thirds stay 1. */
const QUANTITY_TOLERANCE = 1e-6

const getItemId = (item: { ingredientKey: string; unit: string }): string =>
  `${item.ingredientKey}#${item.unit}`

const addQuantities = (
  left: number | null,
  right: number | null
): number | null =>
  left === null && right === null ? null : (left ?? 0) + (right ?? 0)

/** Sums `parts` to the quantity that is bought: a count rounds up. */
const getPurchaseQuantity = (
  parts: DailyQuantity[],
  unit: string
): number | null => {
  const sum = parts.map(({ quantity }) => quantity).reduce(addQuantities, null)
  return sum !== null && isCountUnit(unit)
    ? Math.ceil(sum - QUANTITY_TOLERANCE)
    : sum
}

const createItem = (line: PlannedLine): PlannedItem => {
  const { name, packageSize } = line
  const ingredientKey = getIngredientKey(line)
  const unit = canonicalizeUnit(line.unit)
  return {
    source: 'plan',
    id: getItemId({ ingredientKey, unit }),
    name,
    nameKey: getIngredientKey({ name, unit }),
    ingredientKey,
    quantity: null,
    quantityMax: null,
    unit,
    packageSize,
    isChecked: false,
    recipes: [],
    dailyQuantities: [],
    extraQuantity: null,
    typed: { quantity: 0, cost: 0, isComplete: true },
  }
}

const addLine = (item: PlannedItem, line: PlannedLine): void => {
  const factor = line.plannedServings / line.recipeServings
  const upperBound = line.quantityMax ?? line.quantity
  const quantity = upperBound === null ? null : upperBound * factor

  const daily = item.dailyQuantities.find(({ date }) => date === line.date)
  if (daily) daily.quantity = addQuantities(daily.quantity, quantity)
  else item.dailyQuantities.push({ date: line.date, quantity })

  if (!item.recipes.some(({ id }) => id === line.recipeId)) {
    item.recipes.push({ id: line.recipeId, title: line.recipeTitle })
  }

  if (line.cost === null) {
    item.typed.isComplete = false
  } else {
    item.typed.quantity += quantity ?? 0
    item.typed.cost += scaleAmount(
      line.cost,
      line.recipeServings,
      line.plannedServings
    )
  }
}

const applyChecks = (
  item: PlannedItem,
  checks: ShoppingCheck[]
): PlannedItem => {
  const quantity = getPurchaseQuantity(item.dailyQuantities, item.unit)
  const checkedQuantity = getPurchaseQuantity(checks, item.unit)
  const shortfall = (quantity ?? 0) - (checkedQuantity ?? 0)
  const isCovered = shortfall < QUANTITY_TOLERANCE
  return {
    ...item,
    quantity,
    isChecked: checks.length > 0 && isCovered,
    extraQuantity: checkedQuantity !== null && !isCovered ? shortfall : null,
  }
}

const isTapWater = ({ name }: PlannedItem): boolean =>
  !needsPrice({ name, quantity: 1 })

/** Scales `lines` to their entries' servings and merges them by name and unit. */
export const mergePlannedLines = (
  lines: PlannedLine[],
  checks: ShoppingCheck[]
): PlannedItem[] => {
  const itemsById = new Map<string, PlannedItem>()
  const findOrCreateItem = (line: PlannedLine): PlannedItem => {
    const newItem = createItem(line)
    const item = itemsById.get(newItem.id) ?? newItem
    itemsById.set(item.id, item)
    return item
  }

  // Computing an item's key parses its name, so each spelling does that once.
  const itemsBySpelling = new Map<string, PlannedItem>()
  for (const line of lines) {
    const spelling = [line.name, line.packageSize, line.unit].join('\n')
    const item = itemsBySpelling.get(spelling) ?? findOrCreateItem(line)
    itemsBySpelling.set(spelling, item)
    addLine(item, line)
  }

  const checksById = new Map<string, ShoppingCheck[]>()
  for (const check of checks) {
    const id = getItemId(check)
    checksById.set(id, [...(checksById.get(id) ?? []), check])
  }

  return [...itemsById.values()]
    .filter((item) => !isTapWater(item))
    .map((item) => applyChecks(item, checksById.get(item.id) ?? []))
}
