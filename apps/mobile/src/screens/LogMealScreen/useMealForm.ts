import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { showToast } from '../../components/toast/showToast'
import type { MealPrefill } from '../../database/savings/prefill'
import { getCalendarDay } from '../../domain/calendar'
import { isMealDayAllowed } from '../../domain/savings/meal'
import { shortenMealName, type MealSource } from '../../domain/savings/prefill'
import { useAmountInput, type AmountInput } from '../../hooks/useAmountInput'
import { useServices } from '../../services/ServicesContext'
import { useLazyGetMealPrefillQuery } from '../../store/mealPrefill'
import { createMealFormSchema, type ParsedMealForm } from './formSchema'
import {
  applyDish,
  getInitialValues,
  PRICE_FIELDS,
  scalePrices,
  type MealFormValues,
} from './formValues'

export type MealFormApi = UseFormReturn<MealFormValues, unknown, ParsedMealForm>

export interface MealFormController {
  form: MealFormApi
  amountInput: AmountInput
  /** The name of the dish that last filled the form. */
  dishName: string
  changeServings(servings: number): void
  /** Fills the form from a past meal or a recipe. */
  selectDish(source: MealSource): Promise<void>
  /** Like `selectDish`, but it keeps a name that the cook gave. */
  linkRecipe(recipeId: string): Promise<void>
  unlinkRecipe(): void
}

export const useMealForm = (
  mealId: string,
  prefill: MealPrefill
): MealFormController => {
  const { t } = useTranslation()
  const { clock } = useServices()
  const [readPrefill] = useLazyGetMealPrefillQuery()
  const [dishName, setDishName] = useState(prefill.name)
  const [hasChosenServings, setHasChosenServings] = useState(
    prefill.planEntryId !== null
  )
  const amountInput = useAmountInput(
    Math.max(
      prefill.homeCostBasis?.amount ?? 0,
      prefill.outsidePriceBasis?.amount ?? 0
    )
  )

  const form: MealFormApi = useForm({
    defaultValues: getInitialValues(prefill, amountInput),
    resolver: zodResolver(
      createMealFormSchema(t, amountInput, (day) =>
        isMealDayAllowed(
          day,
          getCalendarDay(clock.getNow()),
          prefill.storedMeal?.day
        )
      )
    ),
  })

  const replaceValues = (values: MealFormValues): void => {
    for (const field of ['name', ...PRICE_FIELDS] as const) {
      if (values[field] !== form.getValues(field)) form.clearErrors(field)
    }
    form.setValues(values, { shouldDirty: true })
  }

  const fillFromSource = async (
    source: MealSource,
    name?: string
  ): Promise<void> => {
    const { data: dish, isError } = await readPrefill({
      ...source,
      formId: mealId,
    })
    if (isError || !dish) {
      return showToast({ tone: 'error', title: t('common.loadFailed.title') })
    }
    const values = applyDish(
      form.getValues(),
      dish,
      hasChosenServings,
      amountInput
    )
    setDishName(dish.name)
    replaceValues({ ...values, name: name ?? values.name })
  }

  return {
    form,
    amountInput,
    dishName,
    changeServings: (servings) => {
      setHasChosenServings(true)
      replaceValues(scalePrices({ ...form.getValues(), servings }, amountInput))
    },
    selectDish: (source) => fillFromSource(source),
    linkRecipe: (recipeId) => {
      const { name, recipe } = form.getValues()
      const isOwnName =
        name.trim() !== '' && name !== shortenMealName(recipe?.title ?? '')
      return fillFromSource({ recipeId }, isOwnName ? name : undefined)
    },
    unlinkRecipe: () => {
      const values = form.getValues()
      const isRecipeCost = values.homeCostBasis?.source === 'recipe'
      replaceValues({
        ...values,
        recipe: null,
        homeCostBasis: isRecipeCost ? null : values.homeCostBasis,
      })
    },
  }
}
