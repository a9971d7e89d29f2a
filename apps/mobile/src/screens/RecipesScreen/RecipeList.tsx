import type { FlashListRef } from '@shopify/flash-list'
import { memo, useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import ListFallback from '../../components/ListFallback'
import QueryFallback from '../../components/QueryFallback'
import VirtualList from '../../components/VirtualList'
import type { RecipeFilter, RecipeSummary } from '../../domain/recipes/recipe'
import { useListRecipesInfiniteQuery } from '../../store/recipes'
import RecipeListItem from './RecipeListItem'
import { styles } from './styles'

interface Props {
  filter: RecipeFilter
  onClearFilter: () => void
}

const renderCard = ({ item }: { item: RecipeSummary }) => (
  <RecipeListItem recipe={item} />
)

const RecipeList = ({ filter, onClearFilter }: Props) => {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<RecipeSummary>>(null)
  const query = useListRecipesInfiniteQuery(filter)
  const recipes = useMemo(() => query.data?.pages.flat(), [query.data])

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filter])

  if (query.isError || !recipes?.length) {
    return (
      <ListFallback>
        {query.isError || !recipes ? (
          <QueryFallback query={query} />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('recipes.noMatches.title')}
            message={t('recipes.noMatches.message')}
          >
            <Button
              variant="secondary"
              label={t('recipes.noMatches.reset')}
              onPress={onClearFilter}
            />
          </EmptyState>
        )}
      </ListFallback>
    )
  }
  return (
    <VirtualList
      ref={listRef}
      data={recipes}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
      // The default would follow the top card to its index in a new order.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  )
}

export default memo(RecipeList)
