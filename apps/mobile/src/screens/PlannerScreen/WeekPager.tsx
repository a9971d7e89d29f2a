import { useMemo, useState, type ReactElement } from 'react'
import {
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import { addDays, DAYS_PER_WEEK, type CalendarDay } from '../../domain/calendar'
import { SwiperFlatList } from './SwiperFlatList'

interface Props {
  weekStart: CalendarDay
  onChange: (weekStart: CalendarDay) => void
  renderWeek: (weekStart: CalendarDay) => ReactElement
}

/** The number of pages on each side of the centre. */
export const PAGE_RADIUS = 52

const listWeekStarts = (center: CalendarDay): CalendarDay[] =>
  Array.from({ length: 2 * PAGE_RADIUS + 1 }, (_, index) =>
    addDays(center, (index - PAGE_RADIUS) * DAYS_PER_WEEK)
  )

/**
 * Swipes through weeks without end. The pages are rebuilt around `weekStart`
 * when a swipe reaches the last one, or when anything but a swipe changes it.
 */
const WeekPager = ({ weekStart, onChange, renderWeek }: Props) => {
  const { width } = useWindowDimensions()
  const [height, setHeight] = useState<number>()
  const [swipedWeekStart, setSwipedWeekStart] = useState(weekStart)
  const [pages, setPages] = useState({ center: weekStart, width, revision: 0 })
  const weekStarts = useMemo(() => listWeekStarts(pages.center), [pages.center])

  if (weekStart !== swipedWeekStart || width !== pages.width) {
    setSwipedWeekStart(weekStart)
    setPages({ center: weekStart, width, revision: pages.revision + 1 })
  }

  // onChangeIndex waits 200 ms, which would leave the heading a week behind.
  const handleScroll = ({
    nativeEvent: { contentOffset, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    // A list that was resized, or has not reached its initial index, reports
    // offsets that no swipe caused. A swipe to page 0 is seen before offset 0.
    const isResized = Math.abs(layoutMeasurement.width - width) > 1
    if (isResized || contentOffset.x === 0) return
    const index = Math.round(contentOffset.x / width)
    const visibleWeekStart = weekStarts[index]
    if (!visibleWeekStart || visibleWeekStart === weekStart) return
    const isOutermost = Math.abs(index - PAGE_RADIUS) === PAGE_RADIUS
    if (!isOutermost) setSwipedWeekStart(visibleWeekStart)
    onChange(visibleWeekStart)
  }

  return (
    <SwiperFlatList
      key={pages.revision}
      e2eID="week-pager"
      data={weekStarts}
      index={PAGE_RADIUS}
      windowSize={3}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      renderItem={({ item }) => (
        <View aria-hidden={item !== weekStart} style={{ width, height }}>
          {renderWeek(item)}
        </View>
      )}
    />
  )
}

export default WeekPager
