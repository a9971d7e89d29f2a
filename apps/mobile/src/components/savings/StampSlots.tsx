import { View, type StyleProp, type ViewStyle } from 'react-native'
import type { StampBook } from '../../domain/savings/stamps'
import { RADII } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import Icon from '../Icon'
import Stamp from './Stamp'

interface Props {
  book: StampBook
  slotSize: number
  style: StyleProp<ViewStyle>
}

const TILT_DEGREES = [-6, 4, -2, 7, 2, -8, 5]

/** A book's stamps and empty slots. Its container states the count in text. */
const StampSlots = ({ book, slotSize, style }: Props) => {
  const styles = useStyles()

  const renderSlot = (_: unknown, index: number) => {
    const stamp = book.stamps[index]
    return stamp ? (
      <Stamp
        key={stamp.id}
        glyph={stamp.glyph}
        size={slotSize}
        tiltDegrees={TILT_DEGREES[index % TILT_DEGREES.length] ?? 0}
        hasEntryAnimation={index === book.stamps.length - 1}
      />
    ) : (
      <View
        key={index}
        style={[styles.emptySlot, { width: slotSize, height: slotSize }]}
      >
        {index === book.size - 1 && (
          <Icon
            name="gift-outline"
            size={Math.round(slotSize * 0.5)}
            color="textMuted"
          />
        )}
      </View>
    )
  }

  return (
    <View aria-hidden style={[styles.slots, style]}>
      {Array.from({ length: book.size }, renderSlot)}
    </View>
  )
}

export default StampSlots

const useStyles = createStyleHook((colors) => ({
  slots: { flexDirection: 'row' },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}))
