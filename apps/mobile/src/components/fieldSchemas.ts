import { z } from 'zod'
import type { AmountInput } from '../hooks/useAmountInput'

/** A text field whose value is `parse(text)`; undefined shows `message`. */
export const createParsedSchema = <Value>(
  parse: (text: string) => Value | undefined,
  message: string
) =>
  z.string().transform((text, context): Value => {
    const value = parse(text.trim())
    if (value !== undefined) return value
    context.addIssue({ code: 'custom', message })
    return z.NEVER
  })

/** A price field whose value is in hundredths. */
export const createAmountSchema = (amountInput: AmountInput) =>
  z.string().transform((text, context): number => {
    const { amount, error } = amountInput.parseAmount(text)
    if (error === undefined) return amount
    context.addIssue({
      code: 'custom',
      message: amountInput.describeError(error),
    })
    return z.NEVER
  })

/** Lets the field of `schema` be blank, which gives null. */
export const allowBlank = <Value>(schema: z.ZodType<Value, string>) =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable())
