import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import { styles } from './styles'

interface Props {
  search: string | null
  onClearSearch: () => void
}

const EmptyHistory = ({ search, onClearSearch }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={search === null ? styles.empty : styles.emptySearch}>
      {search ? (
        <EmptyState
          icon="search-outline"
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
      )}
    </View>
  )
}

export default EmptyHistory
