import { useId, useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'

/** From the start of the first touch to the start of the second. */
export const DOUBLE_TAP_TIMEOUT_MS = 350
const DOUBLE_TAP_RADIUS = 24

interface Touch {
  controlId: string
  pageX: number
  pageY: number
  timestamp: number
}

/** Shared by all controls: the two touches land on different ones. */
let lastTouch: Touch | undefined

const isDoubleTapAcrossControls = (first: Touch, second: Touch): boolean =>
  first.controlId !== second.controlId &&
  second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
  Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
    DOUBLE_TAP_RADIUS

interface DoubleTapGuard {
  onPressIn(event: GestureResponderEvent): void
  onPress(): void
}

/**
 * Returns press handlers that call `action`, except for the second tap of a
 * double tap that began on another control. That tap hit whatever the first
 * one revealed: a pushed screen, a backdrop, or the button under a sheet.
 */
export const useDoubleTapGuard = (action: () => unknown): DoubleTapGuard => {
  const controlId = useId()
  const isPressIgnored = useRef(false)

  return {
    onPressIn: ({ nativeEvent: { pageX, pageY, timestamp } }) => {
      const touch = { controlId, pageX, pageY, timestamp }
      isPressIgnored.current =
        lastTouch !== undefined && isDoubleTapAcrossControls(lastTouch, touch)
      lastTouch = touch
    },
    onPress: () => {
      if (!isPressIgnored.current) action()
      // A screen reader presses without a touch.
      isPressIgnored.current = false
    },
  }
}
