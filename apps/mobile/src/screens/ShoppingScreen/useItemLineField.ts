import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { manualItemFormSchema } from '../../domain/shopping/manualItems'
import { MAX_ITEM_LINE_LENGTH } from '../../domain/shopping/shoppingItem'
import { useSingleFlight } from '../../hooks/useSingleFlight'

export interface ItemLineField {
  text: string
  error: string | undefined
  isDirty: boolean
  changeText(text: string): void
  submitLine(): Promise<void>
}

/** The form of a manual item. It resets when `saveLine` resolves to true. */
export const useItemLineField = (
  initialLine: string,
  saveLine: (line: string) => Promise<boolean>
): ItemLineField => {
  const { t } = useTranslation()
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(manualItemFormSchema),
    values: { line: initialLine },
  })
  const { field, fieldState } = useController({ control, name: 'line' })
  const [submitLine] = useSingleFlight(() =>
    handleSubmit(async ({ line }) => {
      if (await saveLine(line)) reset()
    })()
  )

  const message =
    fieldState.error?.type === 'too_big'
      ? t('shopping.line.tooLong', { count: MAX_ITEM_LINE_LENGTH })
      : t('shopping.line.blank')
  return {
    text: field.value,
    error: fieldState.error && message,
    isDirty: fieldState.isDirty,
    changeText: field.onChange,
    submitLine,
  }
}
