import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import ServingsRow from '../../components/ServingsRow'
import { awaitWrite } from '../../components/toast/awaitWrite'
import type { PlannedMeal } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useUpdatePlanEntryMutation } from '../../store/planner'

/** Shows each step at once and saves it. */
const EntryServingsRow = ({ entry }: { entry: PlannedMeal }) => {
  const { t } = useTranslation()
  const { formatComputedMoney, formatRoundedMoney } = useFormat()
  const [updatePlanEntry] = useUpdatePlanEntryMutation()
  const [servings, setServings] = useState(entry.servings)
  const { id, expectedCost, expectedSavings } = entry

  const saveServings = async (nextServings: number): Promise<void> => {
    setServings(nextServings)
    const write = updatePlanEntry({ id, servings: nextServings })
    if (!(await awaitWrite(write))) setServings(servings)
  }

  const estimates = [
    expectedCost !== null &&
      t('planner.entry.expectedCost', {
        amount: formatComputedMoney(expectedCost),
      }),
    expectedSavings &&
      t('planner.entry.expectedSavings', {
        amount: formatRoundedMoney(expectedSavings),
      }),
  ]

  return (
    <ServingsRow
      servings={servings}
      subtitle={estimates.filter(Boolean).join('\n')}
      onChange={(nextServings) => void saveServings(nextServings)}
    />
  )
}

export default EntryServingsRow
