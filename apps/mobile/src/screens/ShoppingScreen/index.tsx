import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import ListFallback from '../../components/ListFallback'
import { useWeekSelection } from '../../components/plan/useWeekSelection'
import WeekScreen from '../../components/plan/WeekScreen'
import QueryFallback from '../../components/QueryFallback'
import type { TabParamList } from '../../navigation/routes'
import { useGetShoppingListQuery } from '../../store/shopping'
import AddItemField from './AddItemField'
import ItemList from './ItemList'
import ShareListButton from './ShareListButton'
import ShoppingSheet, { type OpenSheet } from './ShoppingSheet'

const ShoppingScreen = ({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Shopping'>) => {
  const { t } = useTranslation()
  const selection = useWeekSelection(route.params?.weekStart, (weekStart) =>
    navigation.setParams({ weekStart })
  )
  const { weekStart } = selection
  const query = useGetShoppingListQuery(weekStart)
  const list = query.isError ? undefined : query.currentData
  const [sheet, setSheet] = useState<OpenSheet | null>(null)

  return (
    <WeekScreen
      title={t('common.tabs.shopping')}
      selection={selection}
      actions={
        <ShareListButton weekStart={weekStart} items={list?.items ?? []} />
      }
    >
      <AddItemField weekStart={weekStart} />
      {list ? (
        <ItemList
          key={weekStart}
          weekStart={weekStart}
          list={list}
          onOpenSheet={setSheet}
        />
      ) : (
        <ListFallback>
          <QueryFallback query={query} />
        </ListFallback>
      )}
      {sheet && (
        <ShoppingSheet
          sheet={sheet}
          initialWeekStart={weekStart}
          onChange={setSheet}
        />
      )}
    </WeekScreen>
  )
}

export default ShoppingScreen
