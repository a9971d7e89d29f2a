import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import Text from '../../components/Text'
import TimerBar from '../../components/timers/TimerBar'
import TimerButton from '../../components/timers/TimerButton'
import { formatDurationRange } from '../../components/timers/timerText'
import { getTimerId } from '../../domain/cooking/timer'
import { formatIngredientLine } from '../../domain/ingredients/formatIngredient'
import { useAppDispatch } from '../../store/hooks'
import { useStoredPreferences } from '../../store/preferences'
import { startStepTimer, useCookTimers } from '../../store/timers'
import type { StepDetails } from './describeStep'
import { styles } from './styles'

/** A longer step is aligned left: many centred lines are hard to follow. */
const SHORT_STEP_LENGTH = 110
const MEDIUM_STEP_LENGTH = 200
const NARROW_SCREEN_WIDTH = 360
const LINE_HEIGHT_RATIO = 1.3

const getBaseFontSize = (textLength: number, screenWidth: number): number => {
  const reduction = screenWidth < NARROW_SCREEN_WIDTH ? 4 : 0
  if (textLength <= SHORT_STEP_LENGTH) return 31 - 1.5 * reduction
  return (textLength <= MEDIUM_STEP_LENGTH ? 27 : 24) - reduction
}

interface Props {
  step: StepDetails
  stepCount: number
}

const StepPage = ({ step, stepCount }: Props) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const timers = useCookTimers()
  const { width } = useWindowDimensions()
  const { cookTextScale } = useStoredPreferences()

  const fontSize = getBaseFontSize(step.text.length, width) * cookTextScale
  const align = step.text.length <= SHORT_STEP_LENGTH ? 'center' : undefined
  const ingredientLines = step.ingredients.map((ingredient) =>
    formatIngredientLine({ ...ingredient, preparation: null })
  )

  return (
    <>
      <Text variant="label" color="textMuted" align={align}>
        {t('cook.stepOfCount', { step: step.index + 1, count: stepCount })}
      </Text>
      <Text
        variant="title"
        align={align}
        style={[
          styles.stepText,
          { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
        ]}
      >
        {step.text}
      </Text>
      {ingredientLines.length > 0 && (
        <Text color="textMuted" align={align}>
          {ingredientLines.join(' · ')}
        </Text>
      )}
      {step.timers.length > 0 && (
        <View style={styles.stepTimers}>
          {step.timers.map(({ duration, source }) => {
            const timerId = getTimerId(source)
            const timer = timers.find(({ id }) => id === timerId)
            if (timer) return <TimerBar key={timerId} timer={timer} />
            const length = formatDurationRange(duration)
            return (
              <TimerButton
                key={timerId}
                icon="play"
                caption={t('cook.timers.start')}
                value={length}
                accessibilityLabel={t('cook.timers.startLabel', {
                  duration: length,
                })}
                onPress={() => dispatch(startStepTimer(source))}
              />
            )
          })}
        </View>
      )}
    </>
  )
}

export default StepPage
