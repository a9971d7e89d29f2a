import { useCallback } from 'react'
import { awaitWrite } from '../../components/toast/awaitWrite'
import type { CalendarDay } from '../../domain/calendar'
import type { ShoppingItem } from '../../domain/shopping/shoppingItem'
import { useServices } from '../../services/ServicesContext'
import { useSetItemCheckedMutation } from '../../store/shopping'
import { useBasketDelay } from './useBasketDelay'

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
  const { delayMove, isInBasket } = useBasketDelay()

  const toggleItem = useCallback(
    (item: ShoppingItem) => {
      haptics.play('selection')
      delayMove(item)
      const isChecked = !item.isChecked
      void awaitWrite(setItemChecked({ weekStart, item, isChecked }))
    },
    [delayMove, haptics, setItemChecked, weekStart]
  )

  return { toggleItem, isInBasket }
}
