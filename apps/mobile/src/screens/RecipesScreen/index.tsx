import { useCallback, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import FloatingButton from '../../components/FloatingButton'
import OptionSheet from '../../components/OptionSheet'
import Screen from '../../components/Screen'
import SearchField from '../../components/SearchField'
import TabHeader from '../../components/TabHeader'
import {
  DEFAULT_RECIPE_FILTER,
  RECIPE_SORTS,
  type RecipeFilter,
} from '../../domain/recipes/recipe'
import { useListRecipesInfiniteQuery } from '../../store/recipes'
import AddRecipeSheet from './AddRecipeSheet'
import FilterChips from './FilterChips'
import RecipeList from './RecipeList'
import { styles } from './styles'

const RecipesScreen = () => {
  const { t } = useTranslation()
  const [filter, setFilter] = useState(DEFAULT_RECIPE_FILTER)
  const [openSheet, setOpenSheet] = useState<'add' | 'sort' | null>(null)
  const deferredFilter = useDeferredValue(filter)
  const libraryQuery = useListRecipesInfiniteQuery(DEFAULT_RECIPE_FILTER)
  const isLibraryEmpty = libraryQuery.data?.pages[0]?.length === 0

  const changeFilter = useCallback(
    (changes: Partial<RecipeFilter>) =>
      setFilter((current) => ({ ...current, ...changes })),
    []
  )
  const clearFilter = useCallback(
    () => setFilter(({ sort }) => ({ ...DEFAULT_RECIPE_FILTER, sort })),
    []
  )
  const closeSheet = (): void => setOpenSheet(null)

  return (
    <Screen
      isScrollable={isLibraryEmpty}
      header={
        <TabHeader
          title={t('common.tabs.recipes')}
          actions={
            !isLibraryEmpty && (
              <Button
                variant="plain"
                icon="swap-vertical"
                label={t(`recipes.sort.short.${filter.sort}`)}
                accessibilityLabel={t('recipes.sort.label', {
                  sort: t(`recipes.sort.${filter.sort}`),
                })}
                onPress={() => setOpenSheet('sort')}
                style={styles.sortButton}
              />
            )
          }
        />
      }
      overlay={
        !isLibraryEmpty && (
          <FloatingButton
            isLabelHidden
            icon="add"
            label={t('recipes.add.button')}
            onPress={() => setOpenSheet('add')}
          />
        )
      }
    >
      {isLibraryEmpty ? (
        <EmptyState
          icon="book-outline"
          title={t('recipes.empty.title')}
          message={t('recipes.empty.message')}
        >
          <Button
            icon="add"
            label={t('recipes.add.button')}
            onPress={() => setOpenSheet('add')}
          />
        </EmptyState>
      ) : (
        <>
          <View style={styles.controls}>
            <SearchField
              label={t('recipes.search')}
              value={filter.searchText}
              onChangeText={(searchText) => changeFilter({ searchText })}
            />
            <FilterChips
              isFavoritesOnly={filter.isFavoritesOnly}
              tags={filter.tags}
              onChange={changeFilter}
            />
          </View>
          <RecipeList filter={deferredFilter} onClearFilter={clearFilter} />
        </>
      )}
      {openSheet === 'add' && <AddRecipeSheet onClose={closeSheet} />}
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('recipes.sort.title')}
          options={RECIPE_SORTS.map((value) => ({
            value,
            label: t(`recipes.sort.${value}`),
          }))}
          value={filter.sort}
          onChange={(sort) => changeFilter({ sort })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  )
}

export default RecipesScreen
