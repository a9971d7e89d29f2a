import { useState } from 'react'
import MoveEntrySheet from '../../components/plan/MoveEntrySheet'
import type { CalendarDay } from '../../domain/calendar'
import type { PlanPosition } from '../../domain/planner/planEntry'
import { useGetWeekPlanQuery } from '../../store/planner'
import DishSheet from './DishSheet'
import EntrySheet from './EntrySheet'
import OptionsSheet from './OptionsSheet'

export type OpenSheet =
  | { name: 'options' }
  | { name: 'add'; position: PlanPosition }
  | { name: 'entry' | 'move' | 'change'; entryId: string }

interface Props {
  sheet: OpenSheet
  /** Read once, so the sheet stays open when the week ends at midnight. */
  initialWeekStart: CalendarDay
  onChange: (sheet: OpenSheet | null) => void
}

/** The one sheet that is open over the Planner. */
const PlannerSheet = ({ sheet, initialWeekStart, onChange }: Props) => {
  const [weekStart] = useState(initialWeekStart)
  const { currentData: entries } = useGetWeekPlanQuery(weekStart)
  const closeSheet = (): void => onChange(null)

  if (sheet.name === 'options') {
    return <OptionsSheet weekStart={weekStart} onClose={closeSheet} />
  }
  if (sheet.name === 'add') {
    return <DishSheet position={sheet.position} onClose={closeSheet} />
  }

  const { entryId } = sheet
  const entry = entries?.find(({ id }) => id === entryId)
  if (!entry) return null
  switch (sheet.name) {
    case 'move':
      return <MoveEntrySheet entry={entry} onClose={closeSheet} />
    case 'change':
      return (
        <DishSheet position={entry} replacedId={entryId} onClose={closeSheet} />
      )
    case 'entry':
      return (
        <EntrySheet
          entry={entry}
          onMove={() => onChange({ name: 'move', entryId })}
          onChangeDish={() => onChange({ name: 'change', entryId })}
          onAddDish={() => onChange({ name: 'add', position: entry })}
          onClose={closeSheet}
        />
      )
  }
}

export default PlannerSheet
