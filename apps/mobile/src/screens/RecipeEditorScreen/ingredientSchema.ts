import type { TFunction } from 'i18next'
import { z } from 'zod'
import { allowBlank, createAmountSchema } from '../../components/fieldSchemas'
import { formatQuantityRange } from '../../domain/ingredients/formatAmount'
import { parseQuantityRange } from '../../domain/ingredients/quantity'
import { canonicalizeUnit } from '../../domain/ingredients/units'
import { parseQuantityField } from '../../domain/recipes/quantityField'
import type { IngredientDraft } from '../../domain/recipes/recipe'
import type { AmountInput } from '../../hooks/useAmountInput'

const NO_QUANTITY = { quantity: null, quantityMax: null }

export const formatQuantityField = ({
  quantity,
  quantityMax,
  unit,
}: IngredientDraft): string =>
  quantity === null ? '' : formatQuantityRange({ quantity, quantityMax }, unit)

/** Validates the fields of `line`, and outputs the edited line. */
export const createIngredientSchema = (
  t: TFunction,
  amountInput: AmountInput,
  line: IngredientDraft
) => {
  const initialText = formatQuantityField(line)
  return z
    .object({
      quantityText: z
        .string()
        .trim()
        .refine(
          (text) =>
            text === '' || text === initialText || parseQuantityRange(text),
          t('recipes.editor.errors.quantity')
        ),
      unit: z.string().transform(canonicalizeUnit),
      name: z.string().trim().min(1, t('recipes.editor.errors.name')),
      packageSize: allowBlank(z.string().trim()),
      preparation: allowBlank(z.string().trim()),
      cost: allowBlank(createAmountSchema(amountInput)),
    })
    .transform(({ quantityText, ...fields }): IngredientDraft => {
      // The text is rounded, so an untouched one stands for the exact value.
      if (quantityText === initialText) return { ...line, ...fields }
      const range = parseQuantityField(quantityText, fields.unit)
      return { ...line, ...fields, ...(range ?? NO_QUANTITY) }
    })
}
