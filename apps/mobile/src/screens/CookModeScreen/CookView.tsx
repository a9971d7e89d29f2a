import { useKeepAwake } from 'expo-keep-awake'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '../../components/IconButton'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import TimerChips from '../../components/timers/TimerChips'
import { getTimerId } from '../../domain/cooking/timer'
import type { Recipe } from '../../domain/recipes/recipe'
import { useServices } from '../../services/ServicesContext'
import { useCookTimers } from '../../store/timers'
import CookControls from './CookControls'
import { describeStep } from './describeStep'
import FinishPage from './FinishPage'
import IngredientSheet from './IngredientSheet'
import ResumeNotice from './ResumeNotice'
import StepPage from './StepPage'
import StepProgress from './StepProgress'
import { styles } from './styles'
import SwipePage from './SwipePage'
import TextSizeSheet from './TextSizeSheet'
import TimerPermissionNotice from './TimerPermissionNotice'
import { useCookSession, type CookOptions } from './useCookSession'
import { useVoiceCooking } from './useVoiceCooking'
import VoiceNotice from './VoiceNotice'
import VoiceStatus from './VoiceStatus'

interface Props {
  /** Has at least one step. */
  recipe: Recipe
  options: CookOptions
  onLogMeal: (meal: CookOptions) => void
}

const CookView = ({ recipe, options, onLogMeal }: Props) => {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const timers = useCookTimers()
  const [openSheet, setOpenSheet] = useState<'textSize' | 'ingredients'>()
  const [isPageOverflowing, setIsPageOverflowing] = useState(false)
  const session = useCookSession(recipe, options)
  const { stepIndex, ingredients, servings, planEntryId } = session
  const stepCount = recipe.steps.length
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  const step = useMemo(
    () => describeStep(recipe, ingredients, stepIndex),
    [recipe, ingredients, stepIndex]
  )

  const moveByOffset = (offset: 1 | -1): boolean => {
    const nextIndex = stepIndex + offset
    if (nextIndex < 0 || nextIndex > stepCount) return false
    haptics.play(nextIndex === stepCount ? 'success' : 'selection')
    session.setStepIndex(nextIndex)
    return true
  }

  const voice = useVoiceCooking({
    step,
    ingredients,
    language: recipe.language,
    moveByOffset,
  })

  const stepTimerIds = step?.timers.map(({ source }) => getTimerId(source))
  // The step's own timers are pinned too when they may be scrolled out of view.
  const pinnedTimers = timers.filter(
    ({ id }) => isPageOverflowing || !stepTimerIds?.includes(id)
  )
  const closeSheet = (): void => setOpenSheet(undefined)

  const header = (
    <ScreenHeader
      exit="close"
      title={recipe.title}
      actions={
        <>
          <IconButton
            icon="text"
            label={t('cook.textSize.title')}
            onPress={() => setOpenSheet('textSize')}
          />
          <IconButton
            icon="list"
            label={t('cook.ingredients.title')}
            onPress={() => setOpenSheet('ingredients')}
          />
        </>
      }
    />
  )

  const footer = (
    <View style={styles.footer}>
      {voice.activity && <VoiceStatus activity={voice.activity} />}
      <CookControls
        stepIndex={stepIndex}
        stepCount={stepCount}
        voice={voice}
        onMove={moveByOffset}
      />
    </View>
  )

  const notices = (
    <>
      {voice.failure && (
        <VoiceNotice
          key={voice.failure}
          failure={voice.failure}
          voice={voice}
        />
      )}
      <TimerPermissionNotice />
    </>
  )

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      {session.isResumed && (
        <ResumeNotice onStartOver={session.restartSession} />
      )}
      <SwipePage
        pageIndex={stepIndex}
        notices={notices}
        onSwipe={moveByOffset}
        onOverflowChange={setIsPageOverflowing}
      >
        {step ? (
          <StepPage step={step} stepCount={stepCount} />
        ) : (
          <FinishPage
            recipe={recipe}
            onLogMeal={() => onLogMeal({ servings, planEntryId })}
          />
        )}
      </SwipePage>
      {pinnedTimers.length > 0 && (
        <TimerChips timers={pinnedTimers} recipeId={recipe.id} />
      )}
      {openSheet === 'textSize' && <TextSizeSheet onClose={closeSheet} />}
      {openSheet === 'ingredients' && (
        <IngredientSheet
          ingredients={ingredients}
          servings={servings}
          checkedKeys={session.checkedIngredientKeys}
          onChange={session.updateSession}
          onClose={closeSheet}
        />
      )}
    </Screen>
  )
}

export default CookView
