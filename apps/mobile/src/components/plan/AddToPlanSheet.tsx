import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { generateId } from '../../database/generateId'
import type { PlanPosition } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useToday } from '../../store/device'
import { useAddPlanEntryMutation } from '../../store/planner'
import Button from '../Button'
import RowGroup from '../RowGroup'
import Sheet from '../Sheet'
import { awaitWrite } from '../toast/awaitWrite'
import { showToast } from '../toast/showToast'
import PositionPicker from './PositionPicker'
import ServingsRow from '../ServingsRow'
import SheetSubtitle from '../SheetSubtitle'
import { usePositionLabel } from './usePositionLabel'

interface Props {
  recipe: { id: string; title: string }
  /** The initial value of the servings stepper. */
  servings: number
  onClose: () => void
}

const AddToPlanSheet = ({
  recipe,
  servings: initialServings,
  onClose,
}: Props) => {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  const formatPosition = usePositionLabel()
  const today = useToday()
  const [addPlanEntry] = useAddPlanEntryMutation()
  const [id] = useState(generateId)
  const [servings, setServings] = useState(initialServings)
  const [position, setPosition] = useState<PlanPosition>({
    date: today,
    slot: 'dinner',
  })

  const saveEntry = async (): Promise<void> => {
    const dish = { recipeId: recipe.id, freeText: null, servings }
    if (!(await awaitWrite(addPlanEntry({ id, ...position, ...dish })))) return
    onClose()
    showToast({
      title: t('planner.addToPlan.added'),
      message: formatPosition(position),
    })
  }

  return (
    <Sheet title={t('planner.addToPlan.title')} onClose={onClose}>
      <SheetSubtitle text={recipe.title} />
      <PositionPicker value={position} onChange={setPosition} entryId={id} />
      <RowGroup>
        <ServingsRow servings={servings} onChange={setServings} />
      </RowGroup>
      <Button
        label={t('planner.addToPlan.submit', {
          day: formatDay(position.date, 'weekdayLong'),
        })}
        onPress={saveEntry}
      />
    </Sheet>
  )
}

export default AddToPlanSheet
