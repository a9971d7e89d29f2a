import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import IconButton from '../../components/IconButton'
import ListFallback from '../../components/ListFallback'
import QueryFallback from '../../components/QueryFallback'
import RowGroupItem from '../../components/RowGroupItem'
import Screen, { useBottomInset } from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import SearchField from '../../components/SearchField'
import Text from '../../components/Text'
import VirtualList from '../../components/VirtualList'
import type { StoredPrice } from '../../database/prices/prices'
import { useListPricesInfiniteQuery } from '../../store/prices'
import { SPACING } from '../../theme/metrics'
import PriceEditorSheet from './PriceEditorSheet'
import PriceRow from './PriceRow'
import { styles } from './styles'

const IngredientPricesScreen = () => {
  const { t } = useTranslation()
  const bottomInset = useBottomInset()
  const [searchText, setSearchText] = useState('')
  const [editedPrice, setEditedPrice] = useState<StoredPrice | 'new' | null>(
    null
  )
  const query = useListPricesInfiniteQuery(searchText)
  const prices = useMemo(() => query.data?.pages.flat(), [query.data])
  const isEmpty = searchText === '' && query.currentData?.pages[0]?.length === 0
  const emptyKind = isEmpty ? 'empty' : 'noMatches'

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('prices.title')}
          actions={
            <IconButton
              icon="add"
              label={t('prices.add')}
              onPress={() => setEditedPrice('new')}
            />
          }
        />
      }
    >
      {!isEmpty && (
        <View style={styles.search}>
          <SearchField
            label={t('prices.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {query.isError || !prices ? (
        <ListFallback>
          <QueryFallback query={query} />
        </ListFallback>
      ) : prices.length === 0 ? (
        <ListFallback>
          <View style={isEmpty ? styles.empty : styles.emptySearch}>
            <EmptyState
              icon={isEmpty ? 'pricetags-outline' : 'search-outline'}
              title={t(`prices.${emptyKind}.title`)}
              message={t(`prices.${emptyKind}.message`)}
            >
              <Button
                icon="add"
                label={t('prices.add')}
                onPress={() => setEditedPrice('new')}
              />
            </EmptyState>
          </View>
        </ListFallback>
      ) : (
        <VirtualList
          data={prices}
          keyExtractor={({ key }) => key}
          renderItem={({ item, index }) => (
            <RowGroupItem
              isFirst={index === 0}
              isLast={index === prices.length - 1}
            >
              <PriceRow price={item} onPress={setEditedPrice} />
            </RowGroupItem>
          )}
          ListFooterComponent={
            <Text variant="caption" color="textMuted" style={styles.footer}>
              {t('prices.footer')}
            </Text>
          }
          onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: SPACING.lg,
            paddingBottom: SPACING.lg + bottomInset,
          }}
        />
      )}
      {editedPrice !== null && (
        <PriceEditorSheet
          storedPrice={editedPrice === 'new' ? undefined : editedPrice}
          defaultName={searchText.trim()}
          onClose={() => setEditedPrice(null)}
        />
      )}
    </Screen>
  )
}

export default IngredientPricesScreen
