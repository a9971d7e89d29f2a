import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import ActionRow from '../../components/ActionRow'
import SheetSubtitle from '../../components/SheetSubtitle'
import { useEntryNavigation } from '../../components/plan/useEntryNavigation'
import { usePositionLabel } from '../../components/plan/usePositionLabel'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { createUndoAction } from '../../components/toast/createUndoAction'
import { showToast } from '../../components/toast/showToast'
import { isOpenEntry, type PlannedMeal } from '../../domain/planner/planEntry'
import {
  useDeletePlanEntriesMutation,
  useRestorePlanEntryMutation,
  useUpdatePlanEntryMutation,
} from '../../store/planner'
import EntryServingsRow from './EntryServingsRow'
import { useStyles } from './styles'
import { useEntryStatus } from './useEntryStatus'

interface Props {
  entry: PlannedMeal
  onMove: () => void
  onChangeDish: () => void
  onAddDish: () => void
  onClose: () => void
}

const EntrySheet = ({
  entry,
  onMove,
  onChangeDish,
  onAddDish,
  onClose,
}: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const formatPosition = usePositionLabel()
  const status = useEntryStatus(entry)
  const { openCookMode, openLogMeal } = useEntryNavigation()
  const [updatePlanEntry] = useUpdatePlanEntryMutation()
  const [deletePlanEntries] = useDeletePlanEntriesMutation()
  const [restorePlanEntry] = useRestorePlanEntryMutation()
  const { id, title, recipeId, loggedMeal } = entry
  const isOpen = isOpenEntry(entry)

  const closeAndNavigate = (navigate: () => void): void => {
    onClose()
    navigate()
  }

  const removeEntry = async (): Promise<void> => {
    if (!(await awaitWrite(deletePlanEntries([id])))) return
    onClose()
    showToast({
      title: t('planner.entry.removed', { title }),
      action: createUndoAction(() => restorePlanEntry(entry)),
    })
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetSubtitle text={formatPosition(entry)} />
      {!isOpen && (
        <Notice tone={loggedMeal ? 'savings' : 'neutral'} message={status} />
      )}
      {isOpen && (
        <>
          <View style={styles.buttons}>
            {recipeId && (
              <Button
                label={t('planner.entry.cook')}
                onPress={() =>
                  closeAndNavigate(() => openCookMode(entry, recipeId))
                }
                style={styles.button}
              />
            )}
            <Button
              variant={recipeId ? 'secondary' : 'primary'}
              label={t('planner.entry.log')}
              onPress={() => closeAndNavigate(() => openLogMeal(entry))}
              style={styles.button}
            />
          </View>
          <RowGroup>
            <EntryServingsRow entry={entry} />
          </RowGroup>
        </>
      )}
      <RowGroup>
        {loggedMeal && (
          <ActionRow
            icon="receipt-outline"
            title={t('planner.entry.viewMeal')}
            onPress={() =>
              closeAndNavigate(() =>
                navigation.navigate('LogMeal', { mealId: loggedMeal.id })
              )
            }
          />
        )}
        {!loggedMeal && entry.isSkipped && (
          <ActionRow
            icon="arrow-undo-outline"
            title={t('planner.entry.unskip')}
            onPress={() =>
              awaitWrite(updatePlanEntry({ id, isSkipped: false }))
            }
          />
        )}
        {recipeId && (
          <ActionRow
            icon="book-outline"
            title={t('planner.entry.viewRecipe')}
            onPress={() =>
              closeAndNavigate(() =>
                navigation.navigate('RecipeDetail', { recipeId })
              )
            }
          />
        )}
        {!loggedMeal && (
          <ActionRow
            icon="calendar-outline"
            title={t('planner.entry.move')}
            onPress={onMove}
          />
        )}
        {!loggedMeal && (
          <ActionRow
            icon="swap-horizontal"
            title={t('planner.entry.change')}
            onPress={onChangeDish}
          />
        )}
        <ActionRow
          icon="add"
          title={t('planner.entry.addAnother')}
          onPress={onAddDish}
        />
        {!loggedMeal && (
          <ActionRow
            isDestructive
            icon="trash-outline"
            title={t('planner.entry.remove')}
            onPress={removeEntry}
          />
        )}
      </RowGroup>
    </Sheet>
  )
}

export default EntrySheet
