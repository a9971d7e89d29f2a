import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import { useLayoutEffect, useRef, type Ref } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * A layout event can arrive after a search has removed or recycled its row,
 * and FlashList throws on an index that it no longer has. This cell sends the
 * event to the row's current handler, or drops it once the row is gone.
 */
const Cell = ({ onLayout, ...props }: ViewProps) => {
  const onLayoutRef = useRef(onLayout)
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />
}

/** The list for content that can grow without bound. */
const VirtualList = <Item,>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
) => <FlashList CellRendererComponent={Cell} {...props} />

export default VirtualList
