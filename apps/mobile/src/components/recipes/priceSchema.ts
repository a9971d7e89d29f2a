import type { TFunction } from 'i18next'
import { z } from 'zod'
import { parseQuantity } from '../../domain/ingredients/quantity'
import {
  canonicalizeUnit,
  getUnitDimension,
} from '../../domain/ingredients/units'
import type { AmountInput } from '../../hooks/useAmountInput'
import {
  allowBlank,
  createAmountSchema,
  createParsedSchema,
} from '../fieldSchemas'

export type MeasuredDimension = 'weight' | 'volume'

export const getMeasuredDimension = (
  unit: string
): MeasuredDimension | null => {
  const dimension = getUnitDimension(unit)
  return dimension === 'weight' || dimension === 'volume' ? dimension : null
}

const parseSingleQuantity = (text: string): number | undefined => {
  const range = parseQuantity(text)
  return range?.quantityMax === null ? range.quantity : undefined
}

const parseUnit = (text: string): string =>
  /^(?:items?|each)$/i.test(text) ? '' : canonicalizeUnit(text)

/** With `dimension`, a unit of any other is refused: it would cost nothing. */
export const createPriceSchema = (
  t: TFunction,
  amountInput: AmountInput,
  dimension: MeasuredDimension | null
) =>
  z.object({
    name: z.string().trim().min(1, t('prices.errors.name')),
    packageSize: allowBlank(z.string().trim()),
    quantity: createParsedSchema(
      parseSingleQuantity,
      t('prices.errors.quantity')
    ),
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
