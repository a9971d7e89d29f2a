import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

interface Props {
  stepIndex: number
  stepCount: number
}

/** With more steps than this, the segments join into one bar. */
const MAX_SEPARATE_SEGMENTS = 24

const StepProgress = ({ stepIndex, stepCount }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const isSegmented = stepCount <= MAX_SEPARATE_SEGMENTS
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('cook.progress')}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={Math.min(stepIndex + 1, stepCount)}
      style={[styles.track, isSegmented && styles.segmentedTrack]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isSegmented && styles.roundedSegment,
            index <= stepIndex && styles.reachedSegment,
          ]}
        />
      ))}
    </View>
  )
}

export default StepProgress

const useStyles = createStyleHook((colors) => ({
  track: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  segmentedTrack: { gap: SPACING.xs },
  segment: { flex: 1, height: 4, backgroundColor: colors.separator },
  roundedSegment: { borderRadius: RADII.pill },
  reachedSegment: { backgroundColor: colors.text },
}))
