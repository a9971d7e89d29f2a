import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../theme/metrics'
import RowGroupItem from './RowGroupItem'
import VirtualList from './VirtualList'

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'onEndReached' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  items: Item[]
  /** A change scrolls the list to its first row. */
  searchText: string
  renderRow: (item: Item) => ReactNode
}

/** A virtualised card of search results that fills the rest of a tall Sheet. */
const SheetList = <Item,>({
  items,
  searchText,
  renderRow,
  ...listProps
}: Props<Item>) => {
  const { bottom } = useSafeAreaInsets()
  const listRef = useRef<FlashListRef<Item>>(null)
  const renderScrollComponent = useBottomSheetScrollableCreator()

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [searchText])

  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      renderScrollComponent={renderScrollComponent}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
      {...listProps}
    />
  )
}

export default SheetList

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } })
