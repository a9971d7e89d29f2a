import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useCookTimers } from '../../store/timers'
import { SPACING } from '../../theme/metrics'
import Button from '../Button'
import Sheet from '../Sheet'
import Text from '../Text'
import TimerBar from './TimerBar'

interface Props {
  /** The recipe on screen, which needs no link. */
  recipeId?: string
  onClose: () => void
}

const TimersSheet = ({ recipeId, onClose }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timers = useCookTimers()

  const openRecipe = (timerRecipeId: string): void => {
    onClose()
    // Returns to that recipe's Cook Mode if it is open, else opens it on top.
    navigation.navigate(
      'CookMode',
      { recipeId: timerRecipeId },
      { pop: true, merge: true }
    )
  }

  return (
    <Sheet title={t('cook.timers.title')} onClose={onClose}>
      {timers.map((timer) => (
        <View key={timer.id}>
          <View style={styles.heading}>
            <Text variant="callout" numberOfLines={1} style={styles.source}>
              {t('cook.timers.stepFirstSource', {
                step: timer.stepIndex + 1,
                title: timer.recipeTitle,
              })}
            </Text>
            {timer.recipeId !== recipeId && (
              <Button
                variant="plain"
                label={t('cook.timers.openRecipe')}
                accessibilityLabel={t('cook.timers.openRecipeLabel', {
                  title: timer.recipeTitle,
                })}
                onPress={() => openRecipe(timer.recipeId)}
              />
            )}
          </View>
          <TimerBar timer={timer} />
        </View>
      ))}
    </Sheet>
  )
}

export default TimersSheet

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  source: { flex: 1, marginVertical: SPACING.sm },
})
