import { useTranslation } from 'react-i18next'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { createUndoAction } from '../../components/toast/createUndoAction'
import { showToast } from '../../components/toast/showToast'
import type { CalendarDay } from '../../domain/calendar'
import {
  useCopyPreviousWeekMutation,
  useDeletePlanEntriesMutation,
} from '../../store/planner'

/** Returns a function that copies the week before `weekStart` into it. */
export const useCopyLastWeek = (
  weekStart: CalendarDay
): (() => Promise<void>) => {
  const { t } = useTranslation()
  const [copyPreviousWeek] = useCopyPreviousWeekMutation()
  const [deletePlanEntries] = useDeletePlanEntriesMutation()

  return async () => {
    const result = await awaitWrite(copyPreviousWeek(weekStart))
    if (!result) return
    const { copiedIds, sourceCount } = result.data
    if (copiedIds.length === 0) {
      const reason = sourceCount === 0 ? 'noSource' : 'noEmptySlot'
      showToast({
        tone: 'error',
        title: t('planner.copy.nothingCopied'),
        message: t(`planner.copy.${reason}`),
      })
      return
    }
    showToast({
      title: t('planner.copy.copied', { count: copiedIds.length }),
      action: createUndoAction(() => deletePlanEntries(copiedIds)),
    })
  }
}
