import { useTranslation } from 'react-i18next'
import type { CalendarDay } from '../../domain/calendar'
import type { PeriodSavings, PeriodUnit } from '../../domain/savings/periods'
import { useFormat } from '../../hooks/useFormat'
import BarChart from './BarChart'

interface Props {
  unit: PeriodUnit
  /** Oldest first. The last period is highlighted. */
  periods: PeriodSavings[]
  /** Draws small bars without text, in the colours of the savings card. */
  isCompact?: boolean
}

const COMPACT_APPEARANCE = {
  height: 48,
  barColor: 'onSavingsCardMuted',
  highlightColor: 'savingsCardHighlight',
} as const

export const SAVINGS_CHART_HEIGHT = 156

const SavingsChart = ({ unit, periods, isCompact }: Props) => {
  const { t } = useTranslation()
  const { formatDay, formatMoney, formatRoundedMoney } = useFormat()

  const formatPeriod = (start: CalendarDay): string =>
    unit === 'year'
      ? start.slice(0, 4)
      : formatDay(start, unit === 'week' ? 'dayMonth' : 'monthShort')

  const values = periods
    .map(
      ({ start, savings }) => `${formatPeriod(start)}: ${formatMoney(savings)}`
    )
    .join('; ')

  return (
    <BarChart
      {...(isCompact ? COMPACT_APPEARANCE : { height: SAVINGS_CHART_HEIGHT })}
      accessibilityLabel={t(`savings.chart.${unit}`, { values })}
      bars={periods.map(({ start, savings }, index) => ({
        key: start,
        value: savings,
        isHighlighted: index === periods.length - 1,
        ...(!isCompact && {
          label: formatPeriod(start),
          valueText: savings > 0 ? formatRoundedMoney(savings) : undefined,
        }),
      }))}
    />
  )
}

export default SavingsChart
