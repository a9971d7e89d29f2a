import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { styles } from './styles'

interface Props {
  pageIndex: number
  onSwipe: (offset: 1 | -1) => unknown
  onOverflowChange: (isOverflowing: boolean) => void
  /** Shown above the page; they stay when the page changes. */
  notices: ReactNode
  children: ReactNode
}

const ACTIVATION_DISTANCE = 16
const SWIPE_DISTANCE = 56
/** The share of the finger's travel that the page follows. */
const DRAG_RATIO = 0.4

/** Scrolls vertically and reports a horizontal swipe. */
const SwipePage = ({
  pageIndex,
  onSwipe,
  onOverflowChange,
  notices,
  children,
}: Props) => {
  const scrollRef = useRef<ScrollView>(null)
  const offsetX = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }))

  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  // The tolerance absorbs rounding to physical pixels.
  const isOverflowing = contentHeight > viewportHeight + 1
  useEffect(() => {
    onOverflowChange(isOverflowing)
  }, [onOverflowChange, isOverflowing])

  const scrollToTop = (): void =>
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  useEffect(scrollToTop, [pageIndex])

  const swipe = Gesture.Pan()
    .withTestId('step-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      offsetX.set(withTiming(0, { duration: 160 }))
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1)
      }
    })

  return (
    <ScrollView
      ref={scrollRef}
      testID="step-scroll"
      tabIndex={0}
      persistentScrollbar
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      contentContainerStyle={styles.scrollContent}
    >
      {/* A notice that appears is scrolled into view. */}
      <View style={styles.notices} onLayout={scrollToTop}>
        {notices}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View collapsable={false} style={[styles.grow, dragStyle]}>
          <Animated.View
            key={pageIndex}
            entering={FadeIn.duration(200)}
            style={styles.page}
          >
            {children}
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </ScrollView>
  )
}

export default SwipePage
