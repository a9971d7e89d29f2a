import BottomSheet from '@gorhom/bottom-sheet'
import { act, screen } from '@testing-library/react-native'

export const dragSheetAway = () =>
  act(async () => screen.UNSAFE_getByType(BottomSheet).props.onClose())
