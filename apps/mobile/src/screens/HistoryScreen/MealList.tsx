import { useNavigation } from '@react-navigation/native'
import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import QueryFallback from '../../components/QueryFallback'
import RowGroupItem from '../../components/RowGroupItem'
import MealRow from '../../components/savings/MealRow'
import { useBottomInset } from '../../components/Screen'
import { useGetHistoryInfiniteQuery } from '../../store/meals'
import { SPACING } from '../../theme/metrics'
import ChartCard from './ChartCard'
import { buildHistoryItems, type HistoryItem } from './historyItems'
import MonthHeader from './MonthHeader'
import { styles } from './styles'

interface Props {
  /** Null while the search field is closed. */
  search: string | null
  onClearSearch: () => void
}

const renderItem: ListRenderItem<HistoryItem> = ({ item }) =>
  item.type === 'month' ? (
    <MonthHeader month={item.month} savings={item.savings} />
  ) : (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <MealRow meal={item.meal} />
    </RowGroupItem>
  )

const MealList = ({ search, onClearSearch }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const bottomInset = useBottomInset()
  const historyQuery = useGetHistoryInfiniteQuery(search ?? '')
  const { data, isError, hasNextPage, fetchNextPage } = historyQuery
  const items = useMemo(() => buildHistoryItems(data?.pages ?? []), [data])

  if (!data || isError) return <QueryFallback query={historyQuery} />

  if (items.length === 0) {
    return search ? (
      <EmptyState
        icon="search"
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage', { search })}
      >
        <Button
          variant="secondary"
          label={t('history.showAll')}
          onPress={onClearSearch}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="receipt-outline"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      >
        <Button
          label={t('savings.logMeal')}
          onPress={() => navigation.navigate('LogMeal')}
        />
      </EmptyState>
    )
  }

  return (
    <FlashList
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
