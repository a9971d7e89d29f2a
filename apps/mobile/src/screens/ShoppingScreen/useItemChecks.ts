import { useCallback, useEffect, useState } from 'react'
import { awaitWrite } from '../../components/toast/showToast'
import type { CalendarDay } from '../../domain/calendar'
import type { ShoppingItem } from '../../domain/shopping/shoppingItem'
import { useServices } from '../../services/ServicesContext'
import { useSetItemCheckedMutation } from '../../store/shopping'

/** Rows stay in place this long after the last tap, so none moves under a thumb. */
const REORDER_DELAY_MS = 900

const NO_PLACEMENTS: ReadonlyMap<string, boolean> = new Map()

export interface ItemChecks {
  toggleItem(item: ShoppingItem): void
  isInBasket(item: ShoppingItem): boolean
}

export const useItemChecks = (weekStart: CalendarDay): ItemChecks => {
  const { haptics } = useServices()
  const [setItemChecked] = useSetItemCheckedMutation({
    // The list does not render the mutation's progress.
    selectFromResult: () => ({}),
  })
  // Whether each item that was just tapped was in the basket before, by id.
  const [placements, setPlacements] = useState(NO_PLACEMENTS)

  useEffect(() => {
    if (placements.size === 0) return
    const timeoutId = setTimeout(setPlacements, REORDER_DELAY_MS, NO_PLACEMENTS)
    return () => clearTimeout(timeoutId)
  }, [placements])

  const toggleItem = useCallback(
    (item: ShoppingItem) => {
      haptics.play('selection')
      // An earlier placement comes last, so it wins.
      setPlacements((held) => new Map([[item.id, item.isChecked], ...held]))
      const isChecked = !item.isChecked
      void awaitWrite(setItemChecked({ weekStart, item, isChecked }))
    },
    [haptics, setItemChecked, weekStart]
  )

  return {
    toggleItem,
    isInBasket: (item) => placements.get(item.id) ?? item.isChecked,
  }
}
