import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import SavingsChart from '../../components/charts/SavingsChart'
import QueryFallback from '../../components/QueryFallback'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import SegmentedControl from '../../components/SegmentedControl'
import { getRecentRange } from '../../domain/savings/periods'
import { useToday } from '../../store/device'
import { useGetSavingsByPeriodQuery } from '../../store/meals'
import { useFirstWeekday } from '../../store/preferences'
import { styles } from './styles'

const UNITS = ['week', 'month'] as const
const PERIOD_COUNT = 6

const ChartCard = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('month')
  const periodsQuery = useGetSavingsByPeriodQuery(
    getRecentRange(unit, PERIOD_COUNT, useToday(), useFirstWeekday())
  )

  return (
    <RowGroup>
      <View style={styles.chartSection}>
        <SegmentedControl
          label={t('history.chartUnit')}
          options={UNITS.map((value) => ({
            value,
            label: t(`history.units.${value}`),
          }))}
          value={unit}
          onChange={setUnit}
        />
        <View style={styles.chart}>
          {periodsQuery.currentData ? (
            <SavingsChart unit={unit} periods={periodsQuery.currentData} />
          ) : (
            <QueryFallback query={periodsQuery} />
          )}
        </View>
      </View>
      <Row
        title={t('history.insights')}
        titleColor="accent"
        onPress={() => navigation.navigate('Insights')}
      />
    </RowGroup>
  )
}

export default ChartCard
