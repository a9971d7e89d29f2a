import { useNavigation } from '@react-navigation/native'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../Button'
import EmptyState from '../EmptyState'
import QueryFallback from '../QueryFallback'
import Screen from '../Screen'
import ScreenHeader from '../ScreenHeader'

interface Props {
  query: ComponentProps<typeof QueryFallback>['query'] & {
    currentData?: unknown
  }
  exit?: ComponentProps<typeof ScreenHeader>['exit']
}

/** The screen of a recipe that is loading, failed to load or was deleted. */
const RecipeFallback = ({ query, exit }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen header={<ScreenHeader exit={exit} />}>
      {query.currentData === null ? (
        <EmptyState
          icon="book-outline"
          title={t('recipes.missing.title')}
          message={t('recipes.missing.message')}
        >
          <Button
            label={t('recipes.missing.back')}
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  )
}

export default RecipeFallback
