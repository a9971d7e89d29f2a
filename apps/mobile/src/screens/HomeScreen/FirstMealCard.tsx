import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import Card from '../../components/Card'
import EmptyState from '../../components/EmptyState'
import Text from '../../components/Text'
import { useStyles } from './styles'

interface Props {
  /** Without it, the card is text alone, to fit above the floating button. */
  onLogMeal?: () => void
}

const FirstMealCard = ({ onLogMeal }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const title = t('savings.home.emptyTitle')
  const message = t('savings.home.emptyMessage')

  if (!onLogMeal) {
    return (
      <Card>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Card>
    )
  }
  return (
    <Card style={styles.firstMealCard}>
      <EmptyState icon="restaurant" title={title} message={message}>
        <Button label={t('savings.logMeal')} onPress={onLogMeal} />
      </EmptyState>
    </Card>
  )
}

export default FirstMealCard
