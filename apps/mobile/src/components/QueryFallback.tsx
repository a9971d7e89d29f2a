import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { SPACING } from '../theme/metrics'
import { useTheme } from '../theme/theme'
import Button from './Button'
import EmptyState from './EmptyState'

interface Props {
  query: { isError: boolean; refetch(): unknown }
}

/** Stands in for a query's content: a spinner, or its failure with a retry. */
const QueryFallback = ({ query }: Props) => {
  const { t } = useTranslation()
  const { colors } = useTheme()

  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textMuted}
        style={styles.spinner}
      />
    )
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  )
}

export default QueryFallback

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xxl },
})
