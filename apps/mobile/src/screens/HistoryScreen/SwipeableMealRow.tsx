import { useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import Icon from '../../components/Icon'
import MealRow from '../../components/savings/MealRow'
import Text from '../../components/Text'
import type { MealSummary } from '../../domain/savings/meal'
import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

interface Props {
  meal: MealSummary
  /** Resolves to whether the meal was deleted. */
  onDelete: (mealId: string) => Promise<boolean>
}

/** Leaves every drag to the right to the system's back gesture. */
const UNREACHABLE_OFFSET = 10_000

const DeleteHint = () => {
  const { t } = useTranslation()
  return (
    <View aria-hidden style={useStyles().hint}>
      <Icon name="trash-outline" color="danger" />
      <Text variant="bodyStrong" color="danger">
        {t('common.delete')}
      </Text>
    </View>
  )
}

/** A meal row that a long swipe to the left deletes. */
const SwipeableMealRow = ({ meal, onDelete }: Props) => {
  const styles = useStyles()
  const swipeableRef = useRef<SwipeableMethods>(null)

  // The list recycles a swiped row for another meal.
  useLayoutEffect(() => swipeableRef.current?.reset(), [meal.id])

  const deleteMeal = async (): Promise<void> => {
    if (!(await onDelete(meal.id))) swipeableRef.current?.close()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeftEdge={UNREACHABLE_OFFSET}
      overshootRight={false}
      renderRightActions={() => <DeleteHint />}
      onSwipeableOpen={() => void deleteMeal()}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
    >
      <MealRow meal={meal} onDelete={() => void deleteMeal()} />
    </Swipeable>
  )
}

export default SwipeableMealRow

const useStyles = createStyleHook((colors) => ({
  container: { borderRadius: RADII.card },
  row: { backgroundColor: colors.surface },
  hint: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    backgroundColor: colors.dangerSoft,
  },
}))
