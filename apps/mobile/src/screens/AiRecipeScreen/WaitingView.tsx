import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, ActivityIndicator } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import Text from '../../components/Text'
import type { AiInput } from '../../domain/plus/aiRecipe'
import { useTheme } from '../../theme/theme'
import { styles } from './styles'

interface Props {
  input: AiInput
  onCancel: () => void
}

const WaitingView = ({ input, onCancel }: Props) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const title = t('plus.ai.waiting.title')

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  return (
    <Screen header={<ScreenHeader title={t('plus.ai.title')} />}>
      <EmptyState
        icon="sparkles"
        title={title}
        message={t('plus.ai.waiting.craving', { craving: input.craving })}
      >
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t('plus.ai.waiting.duration')}
        </Text>
        {/* Not in the footer, where a double tap on Generate would press it. */}
        <Button
          variant="neutral"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancelButton}
        />
      </EmptyState>
    </Screen>
  )
}

export default WaitingView
