import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular'
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'

/** Returns true once the bundled fonts have loaded or failed to load. */
export const useAppFonts = (): boolean => {
  const [isLoaded, error] = useFonts({
    Fraunces_400Regular,
    Fraunces_600SemiBold,
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  })
  return isLoaded || error !== null
}
