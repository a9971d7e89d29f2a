import type { MealPrefill } from '../../database/savings/prefill'
import { scaleAmount } from '../../domain/money/currency'
import type { DishPrefill } from '../../domain/savings/prefill'
import type { AmountInput } from '../../hooks/useAmountInput'

export const PRICE_FIELDS = ['homeCost', 'outsidePrice'] as const

export type PriceFieldName = (typeof PRICE_FIELDS)[number]

/** A price follows the servings while it has a basis; typing removes that. */
export interface MealFormValues extends DishPrefill {
  homeCost: string
  outsidePrice: string
  /** Null until a date is picked: now, or the date of the stored meal. */
  cookedAt: string | null
  note: string
}

/** Rewrites each price that has a basis for the current servings. */
export const scalePrices = (
  values: MealFormValues,
  amountInput: AmountInput
): MealFormValues => {
  const getText = (field: PriceFieldName): string => {
    const basis = values[`${field}Basis`]
    if (!basis) return values[field]

    const amount = scaleAmount(basis.amount, basis.servings, values.servings)
    const isAsLogged = basis.source === 'meal' && amount === basis.amount
    return amountInput.formatInput(
      isAsLogged ? amount : amountInput.roundAmount(amount)
    )
  }
  return {
    ...values,
    homeCost: getText('homeCost'),
    outsidePrice: getText('outsidePrice'),
  }
}

export const getInitialValues = (
  { storedMeal, planEntryId, ...prefill }: MealPrefill,
  amountInput: AmountInput
): MealFormValues => {
  const values = scalePrices(
    {
      ...prefill,
      homeCost: '',
      outsidePrice: '',
      note: storedMeal?.note ?? '',
    },
    amountInput
  )
  // A stored meal's prices are the cook's own, so they stay as they are.
  return storedMeal
    ? { ...values, homeCostBasis: null, outsidePriceBasis: null }
    : values
}

/**
 * Switches the form to `dish`. Typed prices stay, with the servings and the
 * comparison that they were typed for.
 */
export const applyDish = (
  values: MealFormValues,
  dish: DishPrefill,
  hasChosenServings: boolean,
  amountInput: AmountInput
): MealFormValues => {
  const isTyped = (field: PriceFieldName): boolean =>
    values[`${field}Basis`] === null && values[field].trim() !== ''
  const keepsServings = hasChosenServings || PRICE_FIELDS.some(isTyped)
  const nextValues = {
    ...values,
    name: dish.name,
    recipe: dish.recipe,
    servings: keepsServings ? values.servings : dish.servings,
  }
  for (const field of PRICE_FIELDS.filter((name) => !isTyped(name))) {
    nextValues[field] = ''
    nextValues[`${field}Basis`] = dish[`${field}Basis`]
  }
  if (nextValues.outsidePriceBasis) nextValues.comparison = dish.comparison
  return scalePrices(nextValues, amountInput)
}
