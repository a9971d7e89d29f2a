import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { PlannedMeal } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useToday } from '../../store/device'
import {
  useGetMissedMealQuery,
  useUpdatePlanEntryMutation,
} from '../../store/planner'
import { SPACING } from '../../theme/metrics'
import Button from '../Button'
import Card from '../Card'
import DishTile from '../DishTile'
import Text from '../Text'
import { awaitWrite } from '../toast/awaitWrite'
import { createUndoAction } from '../toast/createUndoAction'
import { showToast } from '../toast/showToast'
import MoveEntrySheet from './MoveEntrySheet'
import { useEntryNavigation } from './useEntryNavigation'

const MissedMealPrompt = ({ entry }: { entry: PlannedMeal }) => {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  const { openLogMeal } = useEntryNavigation()
  const [updatePlanEntry] = useUpdatePlanEntryMutation()
  const [isMoving, setIsMoving] = useState(false)
  const { id, title } = entry

  const writeIsSkipped = (isSkipped: boolean) =>
    updatePlanEntry({ id, isSkipped })

  const skipEntry = async (): Promise<void> => {
    if (!(await awaitWrite(writeIsSkipped(true)))) return
    showToast({
      title: t('planner.missed.skipped', { title }),
      action: createUndoAction(() => writeIsSkipped(false)),
    })
  }

  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <DishTile title={title} imageUrl={entry.imageUrl} />
        <Text variant="bodyStrong" numberOfLines={4} style={styles.text}>
          {t('planner.missed.question', {
            weekday: formatDay(entry.date, 'weekdayLong'),
            title,
          })}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('planner.today.log')}
          accessibilityLabel={t('planner.today.logMeal', { title })}
          onPress={() => openLogMeal(entry)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="neutral"
          label={t('planner.missed.move')}
          accessibilityLabel={t('planner.missed.moveMeal', { title })}
          onPress={() => setIsMoving(true)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="neutral"
          label={t('planner.missed.skip')}
          accessibilityLabel={t('planner.missed.skipMeal', { title })}
          onPress={skipEntry}
          style={styles.action}
        />
      </View>
      {isMoving && (
        <MoveEntrySheet entry={entry} onClose={() => setIsMoving(false)} />
      )}
    </Card>
  )
}

/** Asks about the latest planned meal that was not logged, if there is one. */
const MissedMealCard = () => {
  const { data: entry } = useGetMissedMealQuery(useToday())
  // The key gives each entry its own buttons, which ignore a double tap's second tap.
  return entry ? <MissedMealPrompt key={entry.id} entry={entry} /> : null
}

export default MissedMealCard

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  question: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
})
