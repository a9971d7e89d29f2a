import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { generateId } from '../../database/generateId'
import type { AiInput } from '../../domain/plus/aiRecipe'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import { useServices } from '../../services/ServicesContext'
import {
  requestAiRecipe,
  type AiFailure,
  type AiResult,
} from '../../store/aiRecipe'
import { useAppDispatch } from '../../store/hooks'

export interface GeneratedDraft {
  /** Chosen on arrival, so that saving twice stores one recipe. */
  id: string
  draft: RecipeDraft
  input: AiInput
}

interface RecipeGeneration {
  /** The latest recipe. It outlives a later request that fails. */
  recipe: GeneratedDraft | null
  failure: AiFailure | null
  /** The input of the request in flight. */
  pendingInput: AiInput | null
  /** The input that is waiting for the cook's consent. */
  consentInput: AiInput | null
  generateRecipe(input: AiInput): void
  cancelRequest(): void
  declineConsent(): void
}

export const useRecipeGeneration = (
  onGenerated: () => void
): RecipeGeneration => {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { haptics } = useServices()
  const [recipe, setRecipe] = useState<GeneratedDraft | null>(null)
  const [failure, setFailure] = useState<AiFailure | null>(null)
  const [pendingInput, setPendingInput] = useState<AiInput | null>(null)
  const [consentInput, setConsentInput] = useState<AiInput | null>(null)
  const activeRequest = useRef<{ cancel(): void } | null>(null)

  useEffect(() => () => activeRequest.current?.cancel(), [])

  const handleResult = (result: AiResult, input: AiInput): void => {
    activeRequest.current = null
    setPendingInput(null)
    if (result.status === 'generated') {
      haptics.play('success')
      setRecipe({ id: generateId(), draft: result.draft, input })
      onGenerated()
    } else if (result.status === 'failed') {
      haptics.play('error')
      setFailure(result.failure)
      if (result.failure === 'purchaseRefused') navigation.navigate('Paywall')
    }
  }

  const generateRecipe = (input: AiInput): void => {
    if (activeRequest.current) return
    const request = dispatch(requestAiRecipe(input))
    setFailure(request.status === 'offline' ? 'offline' : null)
    setConsentInput(request.status === 'needsConsent' ? input : null)
    if (request.status === 'needsPlus') navigation.navigate('Paywall')
    if (request.status !== 'started') return

    activeRequest.current = request
    setPendingInput(input)
    void request.result.then((result) => handleResult(result, input))
  }

  return {
    recipe,
    failure,
    pendingInput,
    consentInput,
    generateRecipe,
    cancelRequest: () => activeRequest.current?.cancel(),
    declineConsent: () => setConsentInput(null),
  }
}
