import type { ListRenderItem } from '@shopify/flash-list'
import { memo, useMemo } from 'react'
import ListFallback from '../../components/ListFallback'
import QueryFallback from '../../components/QueryFallback'
import RowGroupItem from '../../components/RowGroupItem'
import { useMealWrites } from '../../components/savings/useMealWrites'
import { useBottomInset } from '../../components/Screen'
import VirtualList from '../../components/VirtualList'
import { useGetHistoryInfiniteQuery } from '../../store/meals'
import { SPACING } from '../../theme/metrics'
import ChartCard from './ChartCard'
import EmptyHistory from './EmptyHistory'
import { buildHistoryItems, type HistoryItem } from './historyItems'
import MonthHeader from './MonthHeader'
import { styles } from './styles'
import SwipeableMealRow from './SwipeableMealRow'

interface Props {
  /** Null while the search field is closed. */
  search: string | null
  onClearSearch: () => void
}

const MealList = ({ search, onClearSearch }: Props) => {
  const { deleteMeal } = useMealWrites()
  const bottomInset = useBottomInset()
  const historyQuery = useGetHistoryInfiniteQuery(search ?? '')
  const { data, isError, hasNextPage, fetchNextPage } = historyQuery
  const items = useMemo(() => buildHistoryItems(data?.pages ?? []), [data])

  if (!data || isError) {
    return (
      <ListFallback>
        <QueryFallback query={historyQuery} />
      </ListFallback>
    )
  }
  if (items.length === 0) {
    return (
      <ListFallback>
        <EmptyHistory search={search} onClearSearch={onClearSearch} />
      </ListFallback>
    )
  }

  const renderItem: ListRenderItem<HistoryItem> = ({ item }) =>
    item.type === 'month' ? (
      <MonthHeader month={item.month} savings={item.savings} />
    ) : (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <SwipeableMealRow meal={item.meal} onDelete={deleteMeal} />
      </RowGroupItem>
    )

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={search === null ? ChartCard : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => hasNextPage && void fetchNextPage()}
      onEndReachedThreshold={1}
      contentContainerStyle={[
        styles.list,
        { paddingBottom: bottomInset + SPACING.lg },
      ]}
    />
  )
}

export default memo(MealList)
