import { useWindowDimensions } from 'react-native'

/** In points, at the default font scale. */
const MIN_REGULAR_HEIGHT = 640

/** Returns true on a short phone, and on any phone with very large text. */
export const useIsCompactHeight = (): boolean => {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_HEIGHT
}
