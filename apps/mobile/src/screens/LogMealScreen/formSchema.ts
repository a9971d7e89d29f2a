import type { TFunction } from 'i18next'
import { z } from 'zod'
import { createAmountSchema } from '../../components/fieldSchemas'
import { getCalendarDay, type CalendarDay } from '../../domain/calendar'
import {
  COMPARISONS,
  MAX_MEAL_NAME_LENGTH,
  MAX_MEAL_NOTE_LENGTH,
  MAX_MEAL_SERVINGS,
  MIN_MEAL_SERVINGS,
} from '../../domain/savings/meal'
import type { LinkedRecipe, PriceBasis } from '../../domain/savings/prefill'
import { collapseWhitespace } from '../../domain/text'
import type { AmountInput } from '../../hooks/useAmountInput'

export const createMealFormSchema = (
  t: TFunction,
  amountInput: AmountInput,
  isDayAllowed: (day: CalendarDay) => boolean
) => {
  const priceSchema = createAmountSchema(amountInput)
  const createTextSchema = (
    count: number,
    normalize: (text: string) => string
  ) =>
    z
      .string()
      .overwrite(normalize)
      .refine(
        (text) => [...text].length <= count,
        t('savings.form.tooLong', { count })
      )

  return z.object({
    name: createTextSchema(MAX_MEAL_NAME_LENGTH, collapseWhitespace).min(
      1,
      t('savings.form.nameBlank')
    ),
    recipe: z.custom<LinkedRecipe | null>(),
    servings: z.int().min(MIN_MEAL_SERVINGS).max(MAX_MEAL_SERVINGS),
    comparison: z.enum(COMPARISONS),
    homeCost: priceSchema,
    homeCostBasis: z.custom<PriceBasis | null>(),
    outsidePrice: priceSchema,
    outsidePriceBasis: z.custom<PriceBasis | null>(),
    cookedAt: z
      .string()
      .refine(
        (instant) => isDayAllowed(getCalendarDay(new Date(instant))),
        t('savings.form.futureDate')
      )
      .nullable(),
    note: createTextSchema(MAX_MEAL_NOTE_LENGTH, (text) => text.trim()),
  })
}

export type ParsedMealForm = z.output<ReturnType<typeof createMealFormSchema>>
