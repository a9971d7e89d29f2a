import { useState } from 'react'
import { View } from 'react-native'
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg'
import type { ColorName } from '../../theme/colors'
import { useTheme } from '../../theme/theme'
import { FONTS } from '../../theme/typography'

export interface Bar {
  key: string
  value: number
  /** Drawn below the bar. */
  label?: string
  /** Drawn above the bar. */
  valueText?: string
  isHighlighted?: boolean
}

interface Props {
  bars: Bar[]
  /** The text alternative, which states every value. */
  accessibilityLabel: string
  height: number
  /** Bars that are not highlighted take a tint of this colour. */
  barColor?: ColorName
  highlightColor?: ColorName
}

const FONT_SIZE = 12
const TEXT_ROW_HEIGHT = 22
/** The width of a digit of Inter at FONT_SIZE; SVG text cannot be measured. */
const CHARACTER_WIDTH = 7.2
const MIN_BAR_HEIGHT = 4
const MAX_BAR_WIDTH = 56
const BAR_WIDTH_RATIO = 0.76
const TINT_OPACITY = 0.3

const estimateWidth = (text = ''): number => text.length * CHARACTER_WIDTH

/**
 * Vertical bars from zero. Where texts would overlap, it keeps the value of
 * the tallest bar only, and every nth label counted from the last bar.
 */
const BarChart = ({
  bars,
  accessibilityLabel,
  height,
  barColor = 'savings',
  highlightColor = 'savings',
}: Props) => {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)

  const columnWidth = width / bars.length
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)
  const valueWidth = Math.max(
    ...bars.map((bar) => estimateWidth(bar.valueText))
  )
  const labelWidth = Math.max(...bars.map((bar) => estimateWidth(bar.label)))
  const labelStep = Math.ceil(labelWidth / columnWidth)
  const baseline = height - (labelWidth > 0 ? TEXT_ROW_HEIGHT : 0)
  const plotHeight = baseline - (valueWidth > 0 ? TEXT_ROW_HEIGHT : 0)
  const maxValue = Math.max(1, ...bars.map(({ value }) => value))
  const tallestBar = bars.find(({ value }) => value === maxValue)

  const renderText = (text: string, center: number, y: number, bar: Bar) => {
    const margin = estimateWidth(text) / 2
    return (
      <SvgText
        x={Math.min(Math.max(center, margin), width - margin)}
        y={y}
        textAnchor="middle"
        fontSize={FONT_SIZE}
        fontFamily={bar.isHighlighted ? FONTS.semibold : FONTS.regular}
        fill={bar.isHighlighted ? colors.text : colors.textMuted}
      >
        {text}
      </SvgText>
    )
  }

  const renderBar = (bar: Bar, index: number) => {
    const center = (index + 0.5) * columnWidth
    const barHeight = Math.max(
      MIN_BAR_HEIGHT,
      (bar.value / maxValue) * plotHeight
    )
    const top = baseline - barHeight
    const isValueShown = valueWidth <= columnWidth || bar === tallestBar
    const isLabelShown = (bars.length - 1 - index) % labelStep === 0
    return (
      <G key={bar.key}>
        <Rect
          x={center - barWidth / 2}
          y={top}
          width={barWidth}
          height={barHeight}
          rx={Math.min(8, barWidth / 3, barHeight / 2)}
          fill={colors[bar.isHighlighted ? highlightColor : barColor]}
          fillOpacity={bar.isHighlighted ? 1 : TINT_OPACITY}
        />
        {!!bar.valueText &&
          isValueShown &&
          renderText(bar.valueText, center, top - 6, bar)}
        {!!bar.label &&
          isLabelShown &&
          renderText(bar.label, center, height - 4, bar)}
      </G>
    )
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        // An absolute position lets the container shrink below the last width.
        <Svg
          width={width}
          height={height}
          style={{ position: 'absolute' }}
          aria-hidden
        >
          {bars.map(renderBar)}
        </Svg>
      )}
    </View>
  )
}

export default BarChart
