import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import Icon from '../../components/Icon'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import RowGroupItem from '../../components/RowGroupItem'
import Text from '../../components/Text'
import VirtualList from '../../components/VirtualList'
import type { ShoppingList } from '../../database/shopping/shoppingList'
import type { CalendarDay } from '../../domain/calendar'
import { groupItems } from '../../domain/shopping/sections'
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight'
import ItemRow from './ItemRow'
import ListProgress from './ListProgress'
import type { OpenSheet } from './ShoppingSheet'
import { useStyles } from './styles'
import { useItemChecks } from './useItemChecks'

interface Props {
  weekStart: CalendarDay
  list: ShoppingList
  onOpenSheet: (sheet: OpenSheet) => void
}

// By default FlashList would scroll after a row that moves to the basket.
const FIXED_SCROLL_OFFSET = { disabled: true }

const EmptyList = ({ weekStart }: Pick<Props, 'weekStart'>) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const isCompactHeight = useIsCompactHeight()
  return (
    <View style={!isCompactHeight && styles.empty}>
      <EmptyState
        icon="cart-outline"
        title={t('shopping.empty.title')}
        message={t('shopping.empty.message')}
      >
        <Button
          label={t('shopping.empty.action')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Planner',
              params: { weekStart },
            })
          }
        />
      </EmptyState>
    </View>
  )
}

const ItemList = ({ weekStart, list, onOpenSheet }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { toggleItem, isInBasket } = useItemChecks(weekStart)
  const { items, staples } = list

  const rows = groupItems(items, isInBasket).flatMap((section) =>
    section.items.map((item, index) => ({
      item,
      sectionName: section.name,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    }))
  )

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.item.id}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        items.length > 0 ? (
          <ListProgress
            items={items}
            onPriceItems={() => onOpenSheet({ name: 'unpriced' })}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyList weekStart={weekStart} />}
      ListFooterComponent={
        staples.length > 0 ? (
          <View style={styles.block}>
            <RowGroup>
              <Row
                title={t('shopping.staples.title')}
                value={t('shopping.staples.count', { count: staples.length })}
                leading={<Icon name="home-outline" color="accent" />}
                onPress={() => onOpenSheet({ name: 'staples' })}
              />
            </RowGroup>
          </View>
        ) : null
      }
      renderItem={({ item: { item, sectionName, isFirst, isLast } }) => (
        <View>
          {isFirst && (
            <Text
              role="heading"
              variant="label"
              color="textMuted"
              style={styles.sectionTitle}
            >
              {t(`shopping.sections.${sectionName}`)}
            </Text>
          )}
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            <ItemRow
              item={item}
              isInBasket={sectionName === 'basket'}
              onToggle={toggleItem}
              onOpenSheet={onOpenSheet}
            />
          </RowGroupItem>
        </View>
      )}
    />
  )
}

export default ItemList
