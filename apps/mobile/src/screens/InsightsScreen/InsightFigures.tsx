import { useTranslation } from 'react-i18next'
import Card from '../../components/Card'
import SavingsChart from '../../components/charts/SavingsChart'
import DishTile from '../../components/DishTile'
import RowGroup from '../../components/RowGroup'
import SavingsRow from '../../components/savings/SavingsRow'
import Section from '../../components/Section'
import StatTiles from '../../components/StatTiles'
import Text from '../../components/Text'
import type { Insights } from '../../domain/savings/insights'
import { COMPARISONS } from '../../domain/savings/meal'
import type { SavingsTotal } from '../../domain/savings/periods'
import { useFormat } from '../../hooks/useFormat'
import AmountBars from './AmountBars'
import { useStyles } from './styles'

const InsightFigures = ({ insights }: { insights: Insights }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatMoney, formatComputedMoney } = useFormat()

  const formatAverage = ({ savings, mealCount }: SavingsTotal): string =>
    formatComputedMoney(savings / mealCount)
  const formatMealCount = ({ mealCount }: SavingsTotal): string =>
    t('common.mealCount', { count: mealCount })

  return (
    <>
      <Card style={styles.chartCard}>
        <Text variant="label" color="textMuted">
          {t('insights.saved')}
        </Text>
        <Text variant="title" color="savings">
          {formatMoney(insights.savings)}
        </Text>
        <SavingsChart unit={insights.chartUnit} periods={insights.periods} />
      </Card>
      <StatTiles
        stats={[
          { label: t('insights.meals'), value: String(insights.mealCount) },
          { label: t('insights.average'), value: formatAverage(insights) },
        ]}
      />

      <Section title={t('insights.costsTitle')}>
        <AmountBars
          bars={[
            {
              label: t('insights.homeCost'),
              amount: insights.homeCost,
              color: 'savings',
            },
            {
              label: t('insights.outsidePrice'),
              amount: insights.outsidePrice,
              color: 'accent',
            },
          ]}
          note={
            insights.overspend > 0
              ? t('insights.overspend', {
                  amount: formatMoney(insights.overspend),
                })
              : undefined
          }
        />
      </Section>

      <Section title={t('insights.comparisonTitle')}>
        <AmountBars
          bars={COMPARISONS.map((comparison) => {
            const total = insights.byComparison[comparison]
            return {
              label: `${t(`insights.comparisons.${comparison}`)} · ${formatMealCount(total)}`,
              amount: total.savings,
              color: 'savings',
            }
          })}
        />
      </Section>

      {insights.topDishes.length > 0 && (
        <Section title={t('insights.topDishesTitle')}>
          <RowGroup>
            {insights.topDishes.map((dish) => (
              <SavingsRow
                key={dish.name}
                leading={<DishTile title={dish.name} />}
                title={dish.name}
                subtitle={t('insights.dishDetail', {
                  meals: formatMealCount(dish),
                  average: formatAverage(dish),
                })}
                amount={formatMoney(dish.savings)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  )
}

export default InsightFigures
