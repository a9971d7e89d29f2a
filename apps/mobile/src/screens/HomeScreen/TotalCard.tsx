import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import SavingsChart from '../../components/charts/SavingsChart'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import type { PeriodSavings, SavingsTotal } from '../../domain/savings/periods'
import { useFormat } from '../../hooks/useFormat'
import { useStyles } from './styles'
import TotalAmount from './TotalAmount'

interface Props {
  total: SavingsTotal
  /** Oldest first, ending with the current week. */
  weeks: PeriodSavings[]
}

const TotalCard = ({ total, weeks }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { formatMoney } = useFormat()
  const { savings, mealCount } = weeks.at(-1) ?? { savings: 0, mealCount: 0 }
  const amount = formatMoney(savings)

  return (
    <Touchable
      aria-label={t('savings.home.totalLabel', {
        total: formatMoney(total.savings),
        week: amount,
      })}
      onPress={() => navigation.navigate('Insights')}
      style={styles.totalCard}
    >
      <View style={styles.cardHeading}>
        <Text
          variant="label"
          color="onSavingsCardMuted"
          style={styles.flexible}
        >
          {t('savings.home.total')}
        </Text>
        <Icon name="chevron-forward" size={18} color="onSavingsCardMuted" />
      </View>
      <TotalAmount total={total.savings} />
      {total.mealCount === 0 ? (
        <Text variant="caption" color="onSavingsCardMuted">
          {t('savings.home.emptyWeek', { amount })}
        </Text>
      ) : (
        <View style={styles.week}>
          <View style={styles.weekText}>
            <Text variant="bodyStrong" color="onSavingsCard">
              {savings > 0 ? t('savings.plusAmount', { amount }) : amount}
            </Text>
            <Text variant="caption" color="onSavingsCardMuted">
              {t('savings.home.week', { count: mealCount })}
            </Text>
          </View>
          <View style={styles.weekBars}>
            <SavingsChart unit="week" periods={weeks} isCompact />
          </View>
        </View>
      )}
    </Touchable>
  )
}

export default TotalCard
