import type { TFunction } from 'i18next'
import { z } from 'zod'
import { parseQuantityRange } from '../../domain/ingredients/quantity'
import {
  canonicalizeUnit,
  getUnitDimension,
} from '../../domain/ingredients/units'
import { parseQuantityField } from '../../domain/recipes/quantityField'
import type { AmountInput } from '../../hooks/useAmountInput'
import { allowBlank, createAmountSchema } from '../fieldSchemas'

export type MeasuredDimension = 'weight' | 'volume'

export const getMeasuredDimension = (
  unit: string
): MeasuredDimension | null => {
  const dimension = getUnitDimension(unit)
  return dimension === 'weight' || dimension === 'volume' ? dimension : null
}

const isSingleQuantity = (text: string): boolean =>
  parseQuantityRange(text)?.quantityMax === null

const parseUnit = (text: string): string =>
  /^(?:items?|each)$/i.test(text) ? '' : canonicalizeUnit(text)

/** With `dimension`, a unit of any other is refused: it would cost nothing. */
export const createPriceSchema = (
  t: TFunction,
  amountInput: AmountInput,
  dimension: MeasuredDimension | null
) =>
  z
    .object({
      name: z.string().trim().min(1, t('prices.errors.name')),
      packageSize: allowBlank(z.string().trim()),
      quantity: z
        .string()
        .refine(isSingleQuantity, t('prices.errors.quantity')),
      unit: z
        .string()
        .trim()
        .transform(parseUnit)
        .refine(
          (unit) => dimension === null || getUnitDimension(unit) === dimension,
          dimension ? t(`prices.errors.${dimension}`) : undefined
        ),
      price: createAmountSchema(amountInput),
    })
    .transform((price) => {
      // The refinement of `quantity` has already refused a null range.
      const range = parseQuantityField(price.quantity, price.unit)
      return range ? { ...price, quantity: range.quantity } : z.NEVER
    })
