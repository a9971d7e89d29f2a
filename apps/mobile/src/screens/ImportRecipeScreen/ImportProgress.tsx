import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import { getSourceHost } from '../../domain/recipes/sourceUrl'
import { SPACING } from '../../theme/metrics'
import { useTheme } from '../../theme/theme'

interface Props {
  url: string
  onCancel: () => void
}

const ImportProgress = ({ url, onCancel }: Props) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <EmptyState
      icon="globe-outline"
      title={t('imports.link.reading')}
      message={t('imports.link.readingHint', { site: getSourceHost(url) })}
    >
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        size="large"
      />
      <Button
        label={t('common.cancel')}
        variant="neutral"
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </EmptyState>
  )
}

export default ImportProgress

const styles = StyleSheet.create({
  cancelButton: { alignSelf: 'center', marginTop: SPACING.lg },
})
