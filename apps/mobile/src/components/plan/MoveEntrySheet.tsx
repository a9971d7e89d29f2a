import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { PlannedMeal, PlanPosition } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useToday } from '../../store/device'
import { useUpdatePlanEntryMutation } from '../../store/planner'
import Button from '../Button'
import Sheet from '../Sheet'
import { awaitWrite } from '../toast/awaitWrite'
import { showToast } from '../toast/showToast'
import PositionPicker from './PositionPicker'
import SheetSubtitle from '../SheetSubtitle'
import { usePositionLabel } from './usePositionLabel'

interface Props {
  entry: PlannedMeal
  onClose: () => void
}

const MoveEntrySheet = ({ entry, onClose }: Props) => {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  const formatPosition = usePositionLabel()
  const today = useToday()
  const [updatePlanEntry] = useUpdatePlanEntryMutation()
  const [position, setPosition] = useState<PlanPosition>({
    date: entry.date < today ? today : entry.date,
    slot: entry.slot,
  })

  const moveEntry = async (): Promise<void> => {
    const changes = { id: entry.id, ...position, isSkipped: false }
    if (!(await awaitWrite(updatePlanEntry(changes)))) return
    onClose()
    showToast({
      title: t('planner.move.moved', { title: entry.title }),
      message: formatPosition(position),
    })
  }

  return (
    <Sheet title={t('planner.move.title')} onClose={onClose}>
      <SheetSubtitle text={entry.title} />
      <PositionPicker
        value={position}
        onChange={setPosition}
        entryId={entry.id}
      />
      <Button
        label={t('planner.move.submit', {
          day: formatDay(position.date, 'weekdayLong'),
        })}
        onPress={moveEntry}
      />
    </Sheet>
  )
}

export default MoveEntrySheet
