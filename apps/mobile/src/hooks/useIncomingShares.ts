import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { isRecipeText } from '../domain/imports/pastedRecipe'
import { useServices } from '../services/ServicesContext'

/** Opens Import for a shared link, and Paste text for a shared recipe. */
export const useIncomingShares = (): void => {
  const navigation = useNavigation()
  const { incomingShares } = useServices()

  useEffect(
    () =>
      incomingShares.subscribe((text) =>
        // A new screen leaves any unsaved form below it untouched.
        navigation.dispatch(
          isRecipeText(text)
            ? StackActions.push('PasteRecipe', { text })
            : StackActions.push('ImportRecipe', { url: text })
        )
      ),
    [incomingShares, navigation]
  )
}
