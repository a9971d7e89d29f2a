import { useTranslation } from 'react-i18next'
import type { PlanPosition } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'

/** Returns a function that formats "Dinner · Wednesday 13 January". */
export const usePositionLabel = (): ((position: PlanPosition) => string) => {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  return ({ date, slot }) =>
    t('planner.position', {
      slot: t(`planner.slots.${slot}`),
      day: formatDay(date, 'weekdayDayMonth'),
    })
}
