import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import ConsentSheet from '../../components/plus/ConsentSheet'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { aiInputSchema } from '../../domain/plus/aiRecipe'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import type { StackScreenProps } from '../../navigation/routes'
import { useSaveRecipeMutation } from '../../store/recipes'
import FormView from './FormView'
import ResultView from './ResultView'
import { useRecipeGeneration, type GeneratedDraft } from './useRecipeGeneration'
import WaitingView from './WaitingView'

const AiRecipeScreen = ({ navigation }: StackScreenProps<'AiRecipe'>) => {
  const [saveRecipe] = useSaveRecipeMutation()
  const [isShowingRecipe, setIsShowingRecipe] = useState(false)
  const generation = useRecipeGeneration(() => setIsShowingRecipe(true))
  const { recipe, failure, pendingInput, consentInput } = generation
  // The form's state lives here so that it outlasts the other two views.
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(aiInputSchema),
    defaultValues: { craving: '', ingredients: { chips: [], text: '' } },
  })
  const allowLeaving = useDiscardGuard(formState.isDirty || recipe !== null)

  const saveAndOpenRecipe = async ({
    id,
    draft,
  }: GeneratedDraft): Promise<void> => {
    if (!(await awaitWrite(saveRecipe({ id, draft })))) return
    if (!navigation.isFocused()) return
    allowLeaving()
    navigation.replace('RecipeDetail', { recipeId: id })
  }

  const openEditor = ({ draft }: GeneratedDraft): void => {
    if (!navigation.isFocused()) return
    allowLeaving()
    navigation.replace('RecipeEditor', { draft })
  }

  const renderView = () => {
    if (pendingInput) {
      return (
        <WaitingView input={pendingInput} onCancel={generation.cancelRequest} />
      )
    }
    if (recipe && isShowingRecipe) {
      return (
        <ResultView
          recipe={recipe}
          failure={failure}
          onSave={() => saveAndOpenRecipe(recipe)}
          onEdit={() => openEditor(recipe)}
          onRegenerate={() => generation.generateRecipe(recipe.input)}
          onChangeRequest={() => setIsShowingRecipe(false)}
        />
      )
    }
    return (
      <FormView
        control={control}
        failure={failure}
        lastRecipeTitle={recipe?.draft.title}
        onShowLastRecipe={() => setIsShowingRecipe(true)}
        onSubmit={handleSubmit(generation.generateRecipe)}
      />
    )
  }

  return (
    <>
      {renderView()}
      {consentInput && (
        <ConsentSheet
          input={consentInput}
          onAgree={() => generation.generateRecipe(consentInput)}
          onDecline={generation.declineConsent}
        />
      )}
    </>
  )
}

export default AiRecipeScreen
