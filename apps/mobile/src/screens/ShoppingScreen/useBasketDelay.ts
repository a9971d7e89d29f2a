import { useCallback, useEffect, useState } from 'react'
import type { ShoppingItem } from '../../domain/shopping/shoppingItem'

/** Rows keep their section this long after the last tap, so none moves mid-tap. */
export const BASKET_DELAY_MS = 900

const NO_STATES: ReadonlyMap<string, boolean> = new Map()

type CheckableItem = Pick<ShoppingItem, 'id' | 'isChecked'>

export interface BasketDelay {
  /** Call it with the item as it was before the tap. */
  delayMove(item: CheckableItem): void
  isInBasket(item: CheckableItem): boolean
}

/** Delays the move of a tapped item into or out of the basket section. */
export const useBasketDelay = (): BasketDelay => {
  // `isChecked` before the first of the recent taps, by item id.
  const [previousStates, setPreviousStates] = useState(NO_STATES)

  useEffect(() => {
    if (previousStates.size === 0) return
    const timeoutId = setTimeout(setPreviousStates, BASKET_DELAY_MS, NO_STATES)
    return () => clearTimeout(timeoutId)
  }, [previousStates])

  const delayMove = useCallback(
    ({ id, isChecked }: CheckableItem) =>
      // An earlier entry for `id` comes last, so it wins.
      setPreviousStates((states) => new Map([[id, isChecked], ...states])),
    []
  )

  return {
    delayMove,
    isInBasket: ({ id, isChecked }) => previousStates.get(id) ?? isChecked,
  }
}
