import { zodResolver } from '@hookform/resolvers/zod'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { generateId } from '../../database/generateId'
import {
  convertToEntries,
  convertToIngredients,
  parseEntries,
} from '../../domain/recipes/ingredientEntries'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import { parseSteps } from '../../domain/recipes/parseSteps'
import { splitStep } from '../../domain/recipes/splitStep'
import { normalizeTags, parseTags } from '../../domain/recipes/tags'
import { useAmountInput } from '../../hooks/useAmountInput'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useSaveRecipeMutation } from '../../store/recipes'
import { createRecipeSchema } from './recipeSchema'
import { createRows, getRowValues } from './rows'

const hasContent = (draft: RecipeDraft): boolean =>
  draft.title !== '' || draft.ingredients.length + draft.steps.length > 0

/**
 * The state of the editor. The two lists stay outside react-hook-form, which
 * clones its values: rows keep their identity, so only a changed one renders.
 */
export const useRecipeForm = (
  draft: RecipeDraft,
  recipeId: string | undefined
) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDuration } = useRecipeFormat()
  const amountInput = useAmountInput(draft.costEstimate ?? 0)
  const [saveRecipe] = useSaveRecipeMutation()

  const [initial] = useState(() => ({
    id: recipeId ?? generateId(),
    ingredientRows: createRows(convertToEntries(draft.ingredients)),
    stepRows: createRows(draft.steps.flatMap(splitStep)),
  }))
  const [ingredientRows, setIngredientRows] = useState(initial.ingredientRows)
  const [stepRows, setStepRows] = useState(initial.stepRows)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRecipeSchema(t, amountInput, draft)),
    defaultValues: {
      title: draft.title,
      servings: String(draft.servings ?? 1),
      totalMinutes: draft.totalMinutes
        ? formatDuration(draft.totalMinutes)
        : '',
      costEstimate:
        draft.costEstimate === null
          ? ''
          : amountInput.formatInput(draft.costEstimate),
      dietaryTags: normalizeTags(draft.dietaryTags),
      skill: draft.skill,
      notes: draft.notes,
      sourceUrl: draft.sourceUrl ?? '',
      pendingIngredients: '',
      pendingSteps: '',
      pendingTags: '',
    },
  })

  const isUnsavedDraft = recipeId === undefined && hasContent(draft)
  const allowLeaving = useDiscardGuard(
    formState.isDirty ||
      isUnsavedDraft ||
      ingredientRows !== initial.ingredientRows ||
      stepRows !== initial.stepRows
  )

  const submitRecipe = handleSubmit(
    async ({ pendingIngredients, pendingSteps, pendingTags, ...fields }) => {
      const editedDraft = {
        ...draft,
        ...fields,
        dietaryTags: [...fields.dietaryTags, ...parseTags(pendingTags)],
        ingredients: convertToIngredients([
          ...getRowValues(ingredientRows),
          ...parseEntries(pendingIngredients),
        ]),
        steps: [...getRowValues(stepRows), ...parseSteps(pendingSteps)],
      }
      const mutation = saveRecipe({ id: initial.id, draft: editedDraft })
      if (!(await awaitWrite(mutation)) || !navigation.isFocused()) return
      allowLeaving()
      navigation.dispatch(
        recipeId === undefined
          ? StackActions.replace('RecipeDetail', { recipeId: initial.id })
          : StackActions.pop()
      )
    }
  )

  return {
    control,
    amountInput,
    isUnsavedDraft,
    ingredientRows,
    setIngredientRows,
    stepRows,
    setStepRows,
    submitRecipe,
  }
}
