import { useCallback, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '../../components/IconButton'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import SearchField from '../../components/SearchField'
import MealList from './MealList'
import { styles } from './styles'

const HistoryScreen = () => {
  const { t } = useTranslation()
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null)
  const deferredSearch = useDeferredValue(search?.trim() ?? null)
  const closeSearch = useCallback(() => setSearch(null), [])

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('history.title')}
          actions={
            search === null ? (
              <IconButton
                icon="search"
                label={t('history.openSearch')}
                onPress={() => setSearch('')}
              />
            ) : (
              <IconButton
                icon="close"
                label={t('history.closeSearch')}
                onPress={closeSearch}
              />
            )
          }
        />
      }
    >
      {search !== null && (
        <View style={styles.search}>
          <SearchField
            label={t('history.search')}
            value={search}
            onChangeText={setSearch}
            autoFocus
          />
        </View>
      )}
      <MealList search={deferredSearch} onClearSearch={closeSearch} />
    </Screen>
  )
}

export default HistoryScreen
