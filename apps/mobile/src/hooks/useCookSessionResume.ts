import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { getInterruptedSession } from '../store/cookSession'
import { useAppDispatch } from '../store/hooks'

/** Reopens Cook Mode at launch if the app was killed while it was on screen. */
export const useCookSessionResume = (): void => {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()

  useEffect(() => {
    const session = dispatch(getInterruptedSession())
    if (!session) return
    // The stack stores its initial state after this effect has run, which
    // would discard an earlier navigation.
    const timeoutId = setTimeout(() => {
      // A link that launched the app has already put its own screen on top.
      if (navigation.isFocused()) {
        const { recipeId, planEntryId } = session
        navigation.navigate('CookMode', { recipeId, planEntryId })
      }
    })
    return () => clearTimeout(timeoutId)
  }, [dispatch, navigation])
}
