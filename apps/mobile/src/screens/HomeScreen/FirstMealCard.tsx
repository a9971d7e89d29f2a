import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import Card from '../../components/Card'
import EmptyState from '../../components/EmptyState'
import { useStyles } from './styles'

const FirstMealCard = ({ onLogMeal }: { onLogMeal?: () => void }) => {
  const { t } = useTranslation()
  return (
    <Card style={useStyles().firstMealCard}>
      <EmptyState
        icon="restaurant"
        title={t('savings.home.emptyTitle')}
        message={t('savings.home.emptyMessage')}
      >
        {onLogMeal && (
          <Button label={t('savings.logMeal')} onPress={onLogMeal} />
        )}
      </EmptyState>
    </Card>
  )
}

export default FirstMealCard
